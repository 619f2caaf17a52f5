import type { KeyValueStorage } from '../../src/shared/application/ports/KeyValueStorage';

export class MemoryStorage implements KeyValueStorage {
  readonly values = new Map<string, string>();
  isFull = false;

  async getAllKeys() {
    return [...this.values.keys()];
  }

  async getMany(keys: string[]) {
    return Object.fromEntries(
      keys.map(key => [key, this.values.get(key) ?? null]),
    );
  }

  async setMany(values: Record<string, string>) {
    if (this.isFull) {
      throw new Error('database or disk is full');
    }
    Object.entries(values).forEach(([key, value]) =>
      this.values.set(key, value),
    );
  }

  async removeMany(keys: string[]) {
    keys.forEach(key => this.values.delete(key));
  }

  async clear() {
    this.values.clear();
  }
}
