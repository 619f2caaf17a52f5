import type { ErrorCode } from '@aplomb/core';
import { ApiError } from '../http/ApiError';

export interface TaskRequest {
  moduleUrl: string;
  input: unknown;
}

/** An error loses its class on the way out of a thread, so a refusal travels as data. */
export type TaskOutcome<Output> =
  { output: Output } | { refusal: { code: ErrorCode; message: string } };

export async function runTask({
  moduleUrl,
  input,
}: TaskRequest): Promise<TaskOutcome<unknown>> {
  const { default: task } = await import(moduleUrl);
  try {
    return { output: await task(input) };
  } catch (error) {
    if (error instanceof ApiError) {
      return { refusal: { code: error.code, message: error.message } };
    }
    throw error;
  }
}
