import { ApiError } from '../http/ApiError';

export interface ModelAddress {
  /** Ends in `/v1`. */
  url: string;
  model?: string;
  key?: string;
}

/** Statuses that say that the model cannot be used now, whatever it is asked. */
const UNAVAILABLE_REASONS: Partial<Record<number, string>> = {
  401: 'The model server refused the key.',
  403: 'The model server refused the key.',
  404: 'The model server has no such model or route.',
  429: 'The model server is busy.',
  502: 'The model server cannot be reached.',
  503: 'The model is still loading, or busy.',
};

/** The model server refused one request. Its own words are kept from the caller. */
export class ModelRefusal extends ApiError {
  constructor(
    status: number,
    readonly serverText: string,
  ) {
    super(
      'ai_failed',
      /context (size|length)/i.test(serverText)
        ? "The request is too long for the model's context."
        : `The model server answered with status ${status}.`,
    );
  }
}

/** Resolves to the text of a successful reply. */
export async function postToModel(
  address: ModelAddress,
  path: string,
  body: Blob | FormData,
  signal: AbortSignal,
): Promise<string> {
  let response: Response;
  let text: string;
  try {
    response = await fetch(address.url.replace(/\/$/, '') + path, {
      method: 'POST',
      headers: address.key ? { authorization: `Bearer ${address.key}` } : {},
      body,
      signal,
    });
    text = await response.text();
  } catch {
    throw signal.aborted
      ? new ApiError('ai_timeout', 'The model took too long to answer.')
      : new ApiError('ai_unavailable', 'The model server cannot be reached.');
  }
  if (response.ok) {
    return text;
  }
  const reason = UNAVAILABLE_REASONS[response.status];
  throw reason
    ? new ApiError('ai_unavailable', reason)
    : new ModelRefusal(response.status, text);
}
