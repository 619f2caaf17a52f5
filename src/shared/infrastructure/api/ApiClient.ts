import {
  AI_TIMEOUT_MS,
  ERROR_STATUSES,
  errorReplySchema,
  type ErrorCode,
} from '@aplomb/core';
import axios, {
  AxiosError,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import { AppError, type AppErrorCode } from '../../application/AppError';
import type { Connection } from '../../application/state';

const TIMEOUT_MS = 20_000;
const TIMEOUT_CODES: (string | undefined)[] = [
  AxiosError.ECONNABORTED,
  AxiosError.ETIMEDOUT,
];

interface ApiSettings {
  baseUrl: string;
  connection: StoreApi<Connection>;
  /** Fixed for the client's life, so that a call begun for one account never goes out as another. */
  token?: string;
  onUnauthorized?: () => void;
}

function isErrorCode(code: string): code is ErrorCode {
  return code in ERROR_STATUSES;
}

function toAppError(error: AxiosError, timeoutCode: AppErrorCode): AppError {
  const refusal = errorReplySchema.safeParse(error.response?.data).data;
  if (refusal) {
    return new AppError(
      isErrorCode(refusal.code) ? refusal.code : 'internal_error',
      refusal.message,
    );
  }
  return new AppError(
    TIMEOUT_CODES.includes(error.code) ? timeoutCode : 'unreachable',
  );
}

/** Every call to the server goes through here, and fails with an `AppError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly closing = new AbortController();

  constructor(private readonly settings: ApiSettings) {
    this.http = axios.create({
      baseURL: settings.baseUrl,
      timeout: TIMEOUT_MS,
      headers: settings.token
        ? { Authorization: `Bearer ${settings.token}` }
        : {},
      signal: this.closing.signal,
      // A Wi-Fi portal answers 200 with a page of its own, which must not pass for a reply.
      responseType: 'json',
      transitional: { silentJSONParsing: false },
    });
  }

  request<Reply = void>(config: AxiosRequestConfig): Promise<Reply> {
    return this.send(config, 'unreachable');
  }

  /** For a call that makes the server work for up to 60 s, such as one to the model. */
  requestSlow<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    return this.send({ timeout: AI_TIMEOUT_MS, ...config }, 'timeout');
  }

  /** Drops the calls under way. */
  close(): void {
    this.closing.abort();
  }

  private async send<Reply>(
    config: AxiosRequestConfig,
    timeoutCode: AppErrorCode,
  ): Promise<Reply> {
    const { connection, onUnauthorized } = this.settings;
    if (!connection.getState().isOnline) {
      throw new AppError('offline');
    }
    try {
      const { data } = await this.http.request<Reply>(config);
      connection.setState({ isServerReachable: true });
      return data;
    } catch (error) {
      if (this.closing.signal.aborted) {
        throw new AppError('unauthorized');
      }
      if (!axios.isAxiosError(error)) {
        throw error;
      }
      const failure = toAppError(error, timeoutCode);
      connection.setState({
        isServerReachable: failure.code !== 'unreachable',
      });
      if (failure.code === 'unauthorized') {
        onUnauthorized?.();
      }
      throw failure;
    }
  }
}
