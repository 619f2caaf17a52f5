import type { Device } from '../../../src/shared/application/ports/Device';
import type { NetworkMonitor } from '../../../src/shared/application/ports/NetworkMonitor';
import { MemoryStorage } from '../MemoryStorage';

class SwitchedNetwork implements NetworkMonitor {
  private readonly listeners = new Set<(isOnline: boolean) => void>();
  private isOnline = true;

  watch(listener: (isOnline: boolean) => void) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}

/** A phone whose storage outlives the app, and whose network the test switches. */
export class TestPhone implements Device {
  apiUrl = process.env.TEST_API_URL as string;
  locale = 'en-GB';
  initialSafeArea = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  readonly network = new SwitchedNetwork();
  readonly storages = new Map<string, MemoryStorage>();

  openStorage(name: string) {
    const storage = this.storages.get(name) ?? new MemoryStorage();
    this.storages.set(name, storage);
    return storage;
  }
}
