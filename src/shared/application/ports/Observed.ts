/** A value that screens can follow, with `useObserved`. */
export interface Observed<Value> {
  getState(): Value;
  subscribe(listener: (value: Value, previous: Value) => void): () => void;
}

/** An observed value that outlives a restart. */
export interface Saved<Value> extends Observed<Value> {
  load(): Promise<void>;
  /** The value changes once it is stored. */
  save(changes: Partial<Value>): Promise<void>;
}
