import type { JsonStorage } from '../storage/JsonStorage';

/** A smaller difference is only the time that the reply took. */
const SIGNIFICANT_DRIFT_MS = 1_000;

/** The device's time, corrected by how far it was from the server's at the last reply. */
export class ServerClock {
  private offsetMs?: number;

  constructor(
    private readonly storage: JsonStorage,
    readonly deviceTime: () => number = () => Date.now(),
  ) {}

  async now(): Promise<number> {
    return this.deviceTime() + (await this.offset());
  }

  async offset(): Promise<number> {
    this.offsetMs ??= (await this.storage.read<number>('clockOffsetMs')) ?? 0;
    return this.offsetMs;
  }

  async learn(serverTime: string): Promise<void> {
    const clockOffsetMs = Date.parse(serverTime) - this.deviceTime();
    if (
      Math.abs(clockOffsetMs - (await this.offset())) > SIGNIFICANT_DRIFT_MS
    ) {
      await this.storage.write({ clockOffsetMs });
      this.offsetMs = clockOffsetMs;
    }
  }
}
