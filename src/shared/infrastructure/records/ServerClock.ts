import type { JsonStorage } from '../storage/JsonStorage';
import { CLOCK_OFFSET_KEY } from './storageFormat';

/** One instant, on both clocks. */
export interface Moment {
  deviceTime: number;
  serverTime: number;
}

/** The device's time, corrected by how far the replies show it to be from the server's. */
export class ServerClock {
  private offsetMs?: number;

  constructor(
    private readonly storage: JsonStorage,
    readonly deviceTime: () => number = () => Date.now(),
  ) {}

  async now(): Promise<Moment> {
    const deviceTime = this.deviceTime();
    return { deviceTime, serverTime: deviceTime + (await this.offset()) };
  }

  async offset(): Promise<number> {
    this.offsetMs ??= (await this.storage.read<number>(CLOCK_OFFSET_KEY)) ?? 0;
    return this.offsetMs;
  }

  /**
   * Makes the call and learns from its reply. The server read its clock at some point during the
   * call, so the offset moves only as far as that requires, and a slow reply leaves a good one alone.
   */
  async learnFrom<Reply extends { serverTime: string }>(
    call: () => Promise<Reply>,
  ): Promise<Reply> {
    const sentAt = this.deviceTime();
    const reply = await call();
    const serverTime = Date.parse(reply.serverTime);
    const lowest = serverTime - this.deviceTime();
    const highest = serverTime - sentAt;

    const known = await this.offset();
    const offsetMs = Math.min(Math.max(known, lowest), highest);
    if (offsetMs !== known) {
      await this.storage.write({ [CLOCK_OFFSET_KEY]: offsetMs });
      this.offsetMs = offsetMs;
    }
    return reply;
  }
}
