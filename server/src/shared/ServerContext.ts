import type { PriceBook } from '@aplomb/core';
import type { FastifyBaseLogger } from 'fastify';
import type { AiClient } from './ai/AiClient';
import type { Database } from './database/openDatabase';
import type { FileStore } from './files/FileStore';
import type { Mailer } from './mail/Mailer';
import type { WorkerPool } from './workers/WorkerPool';

/** What every feature is handed. */
export interface ServerContext {
  db: Database;
  fileStore: FileStore;
  ai: AiClient;
  hasImageModel: boolean;
  mailer: Mailer;
  supportEmail: string;
  workers: WorkerPool;
  priceBook: PriceBook;
  log: FastifyBaseLogger;
}
