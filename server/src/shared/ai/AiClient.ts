export interface AiMessage {
  role: 'system' | 'user' | 'assistant';
  text: string;
  /** JPEG pictures. */
  images?: Uint8Array[];
}

export interface AiTask {
  name: 'chat' | 'certificate' | 'certificateSummary' | 'plans' | 'describe';
  messages: AiMessage[];
  /** The JSON Schema of the answer. Model servers enforce only part of it, so the caller validates too. */
  schema: Record<string, unknown>;
  maxTokens: number;
  signal: AbortSignal;
}

export interface ImageEdit {
  /** A JPEG picture. */
  image: Uint8Array;
  prompt: string;
  width: number;
  height: number;
  signal: AbortSignal;
}

/**
 * The seam to the models. Both methods fail with an `ApiError`: `ai_unavailable` when the model
 * is not set up or not reachable, `ai_timeout` when the signal fires, and otherwise `ai_failed`.
 */
export interface AiClient {
  answer(task: AiTask): Promise<unknown>;
  editImage(edit: ImageEdit): Promise<Uint8Array>;
}
