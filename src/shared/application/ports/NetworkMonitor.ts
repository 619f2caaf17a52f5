export interface NetworkMonitor {
  /** Reports the present state and then each change, until the function that it returns is called. */
  watch(listener: (isOnline: boolean) => void): () => void;
}
