import type { NetworkMonitor } from '../../src/shared/application/ports/NetworkMonitor';

export const browserNetwork: NetworkMonitor = {
  watch(listener) {
    const watching = new AbortController();
    const report = (): void => listener(navigator.onLine);
    window.addEventListener('online', report, { signal: watching.signal });
    window.addEventListener('offline', report, { signal: watching.signal });
    report();
    return () => watching.abort();
  },
};
