import { AppError } from '../../../src/shared/application/AppError';
import type { SyncRemote } from '../../../src/shared/infrastructure/sync/SyncApi';
import { choose } from './schedule';

interface Call {
  reachServer(): Promise<unknown>;
  reply?: unknown;
  resolve(reply: unknown): void;
  reject(error: unknown): void;
}

/** Holds each call until the schedule says what becomes of it. */
export class Network {
  isReliable = true;
  private readonly sent: Call[] = [];
  private readonly awaited = new Set<Call>();

  constructor(private readonly server: SyncRemote) {}

  readonly remote: SyncRemote = {
    push: records => this.carry(() => this.server.push(records)),
    pull: since => this.carry(() => this.server.pull(since)),
  };

  /** The server handles the call, and its reply stays on the way. */
  async deliverRequest(choice: number) {
    const call = choose([...this.awaited], choice);
    if (call) {
      call.reply ??= await call.reachServer();
    }
  }

  async answerCall(choice: number) {
    await this.deliverRequest(choice);
    const call = this.take(choice);
    call?.resolve(call.reply);
  }

  async loseReply(choice: number) {
    await this.deliverRequest(choice);
    this.timeOut(choice);
  }

  timeOut(choice: number) {
    this.take(choice)?.reject(new AppError('unreachable'));
  }

  /** An earlier request reaches the server: a second time, or long after its phone gave up. */
  async repeatRequest(choice: number) {
    await choose(this.sent, choice)?.reachServer();
  }

  dropEverything() {
    this.sent.length = 0;
    while (this.awaited.size > 0) {
      this.timeOut(0);
    }
  }

  private take(choice: number) {
    const call = choose([...this.awaited], choice);
    this.awaited.delete(call);
    return call;
  }

  private carry<Reply>(reachServer: () => Promise<Reply>): Promise<Reply> {
    if (this.isReliable) {
      return reachServer();
    }
    return new Promise((resolve, reject) => {
      const call = { reachServer, resolve, reject };
      this.sent.push(call);
      this.awaited.add(call);
    });
  }
}
