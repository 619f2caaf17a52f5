/** Runs one job a key at a time. Whoever asks meanwhile gets that job's result. */
export class SingleFlight<Result> {
  private readonly running = new Map<string, Promise<Result>>();

  run(key: string, job: () => Promise<Result>): Promise<Result> {
    const result =
      this.running.get(key) ?? job().finally(() => this.running.delete(key));
    this.running.set(key, result);
    return result;
  }
}
