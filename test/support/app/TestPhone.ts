import type { Device } from '../../../src/shared/application/ports/Device';
import type { NetworkMonitor } from '../../../src/shared/application/ports/NetworkMonitor';
import { MemoryStorage } from '../MemoryStorage';
import { MemoryDisk, MemoryFolder } from './MemoryDisk';
import {
  RecordingShareSheet,
  ScriptedDocuments,
  ScriptedPermissions,
  ScriptedPhotos,
} from './scriptedDevice';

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

/** A phone whose storage and files outlive the app, and whose network and pickers the test controls. */
export class TestPhone implements Device {
  apiUrl = process.env.TEST_API_URL as string;
  locale = 'en-GB';
  initialSafeArea = {
    frame: { x: 0, y: 0, width: 390, height: 844 },
    insets: { top: 47, right: 0, bottom: 34, left: 0 },
  };
  readonly network = new SwitchedNetwork();
  readonly storages = new Map<string, MemoryStorage>();
  readonly disk = new MemoryDisk();
  readonly photos = new ScriptedPhotos(this.disk);
  readonly documents = new ScriptedDocuments(this.disk);
  readonly permissions = new ScriptedPermissions();
  readonly shareSheet = new RecordingShareSheet(this.disk);
  readonly pdfPreviewer = {
    drawFirstPage: async (pdfUri: string) => `${pdfUri}#page=1`,
  };

  openFolder(name: string) {
    return new MemoryFolder(this.disk, name);
  }

  openStorage(name: string) {
    const storage = this.storages.get(name) ?? new MemoryStorage();
    this.storages.set(name, storage);
    return storage;
  }
}
