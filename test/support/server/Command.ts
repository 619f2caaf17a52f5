import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { vi } from 'vitest';

/** An entry point in a process of its own, which sees only the settings that it is given. */
export class Command {
  output = '';
  readonly exitCode;
  private readonly child;

  constructor(entry: string, settings: Record<string, string>) {
    this.child = spawn(process.execPath, ['--import', 'tsx', entry], {
      env: { PATH: process.env.PATH, ...settings },
    });
    this.child.stdout.on('data', text => (this.output += text));
    this.child.stderr.on('data', text => (this.output += text));
    this.exitCode = once(this.child, 'close').then(([code]) => code);
  }

  /** Waits for the pattern in the output, and gives its first group. */
  printed(pattern: RegExp) {
    return vi.waitUntil(
      () => {
        if (this.child.exitCode !== null) {
          throw new Error(`The command ended: ${this.output}`);
        }
        return pattern.exec(this.output)?.[1];
      },
      { timeout: 55_000 },
    );
  }

  stop() {
    this.child.kill('SIGTERM');
    return this.exitCode;
  }
}
