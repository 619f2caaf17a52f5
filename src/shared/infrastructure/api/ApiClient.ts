import { AI_TIMEOUT_MS } from '@aplomb/core';
import axios, {
  HttpStatusCode,
  type AxiosInstance,
  type AxiosRequestConfig,
} from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import { AppError, type AppErrorCode } from '../../application/AppError';
import type { DownloadRequest } from '../../application/ports/FileFolder';
import type { Connection } from '../../application/state';
import { downloadError, readReply, toAppError } from './replies';

const TIMEOUT_MS = 20_000;
const STALLED_UPLOAD_MS = 60_000;

interface ApiSettings {
  baseUrl: string;
  connection: StoreApi<Connection>;
  /** Fixed for the client's life, so that a call begun for one account never goes out as another. */
  token?: string;
  onUnauthorized?: () => void;
}

/** Every call to the server goes through here, and fails with an `AppError`. */
export class ApiClient {
  private readonly http: AxiosInstance;
  private readonly headers: Record<string, string>;
  private readonly closing = new AbortController();

  constructor(private readonly settings: ApiSettings) {
    this.headers = settings.token
      ? { Authorization: `Bearer ${settings.token}` }
      : {};
    this.http = axios.create({
      baseURL: settings.baseUrl,
      timeout: TIMEOUT_MS,
      headers: this.headers,
      signal: this.closing.signal,
      responseType: 'text',
      transformResponse: (body, _headers, status) => readReply(body, status),
    });
  }

  request<Reply = void>(config: AxiosRequestConfig): Promise<Reply> {
    return this.send(config, 'unreachable');
  }

  /** For a call that makes the server work for up to 60 s, such as one to the model. */
  requestSlow<Reply>(config: AxiosRequestConfig): Promise<Reply> {
    return this.send({ timeout: AI_TIMEOUT_MS, ...config }, 'timeout');
  }

  /** A large file on a slow line may take any time, as long as it keeps moving. */
  async upload(
    config: AxiosRequestConfig<FormData>,
    onProgress: (progress: number) => void,
  ): Promise<void> {
    const transfer = new AbortController();
    const end = (): void => transfer.abort();
    let watchdog = setTimeout(end, STALLED_UPLOAD_MS);
    this.closing.signal.addEventListener('abort', end);
    try {
      await this.request({
        ...config,
        method: 'POST',
        timeout: 0,
        signal: transfer.signal,
        onUploadProgress: ({ progress = 0 }) => {
          // axios spaces these events out, so one can come after the end.
          if (!transfer.signal.aborted) {
            clearTimeout(watchdog);
            watchdog = setTimeout(end, STALLED_UPLOAD_MS);
            onProgress(progress);
          }
        },
      });
    } finally {
      end();
      clearTimeout(watchdog);
      this.closing.signal.removeEventListener('abort', end);
    }
  }

  /** The device fetches the file and gives the status, so that its bytes never pass through JavaScript. */
  download(
    path: string,
    fetchToFile: (request: DownloadRequest) => Promise<number>,
  ): Promise<void> {
    const url = this.http.getUri({ url: path });
    return this.watch(async () => {
      const status = await fetchToFile({ url, headers: this.headers }).catch(
        (error: unknown) => {
          throw new AppError('unreachable', String(error));
        },
      );
      if (status !== HttpStatusCode.Ok) {
        throw downloadError(status);
      }
    });
  }

  /** Drops the calls under way. */
  close(): void {
    this.closing.abort();
  }

  private send<Reply>(
    config: AxiosRequestConfig,
    timeoutCode: AppErrorCode,
  ): Promise<Reply> {
    return this.watch(async () => {
      try {
        return (await this.http.request<Reply>(config)).data;
      } catch (error) {
        throw axios.isAxiosError(error)
          ? toAppError(error, timeoutCode)
          : error;
      }
    });
  }

  /** Runs a call, and passes on what it shows about the connection and the session. */
  private async watch<Reply>(call: () => Promise<Reply>): Promise<Reply> {
    const { connection, onUnauthorized } = this.settings;
    if (!connection.getState().isOnline) {
      throw new AppError('offline');
    }
    try {
      const reply = await call();
      connection.setState({ isServerReachable: true });
      return reply;
    } catch (error) {
      if (this.closing.signal.aborted) {
        throw new AppError('unauthorized');
      }
      if (error instanceof AppError) {
        connection.setState({
          isServerReachable: error.code !== 'unreachable',
        });
        if (error.code === 'unauthorized') {
          onUnauthorized?.();
        }
      }
      throw error;
    }
  }
}
