export const BYTES_PER_MB = 1_048_576;

export const LIMITS = {
  linesPerProject: 5_000,
  chatMessageCharacters: 4_000,
  /** Each may need a call to the model. */
  wishesPerMessage: 60,
  recordsPerCall: 500,
  /** Well under the 2 MB that Android can read back from one storage row. */
  recordCharacters: 500_000,
  pdfBytes: 20 * BYTES_PER_MB,
  pdfPages: 200,
  imageBytes: 15 * BYTES_PER_MB,
  imagePixels: 50_000_000,
  photoSidePixels: 2_048,
  planFiles: 10,
  waitingRenders: 20,
  quantity: 100_000,
  unitPrice: 1_000_000,
  surfaceM2: 100_000,
  budget: 100_000_000,
} as const;

export const AI_TIMEOUT_MS = 60_000;
export const UNDO_WINDOW_MS = 10_000;
export const CLOCK_TOLERANCE_MS = 5 * 60_000;
