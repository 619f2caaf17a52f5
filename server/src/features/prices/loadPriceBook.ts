import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  multiplyToCents,
  TRADES,
  type PriceBook,
  type Service,
} from '@aplomb/core';
import type { z } from 'zod';
import { StartupError } from '../../shared/StartupError';
import {
  bookServiceSchema,
  editionSchema,
  serviceListSchema,
} from './bookSchemas';

const BOOK_FOLDER = join(import.meta.dirname, '../../../data/prices');

/** Reads and checks the book, and moves its prices to the current BT01 index. */
export function loadPriceBook(folder: string = BOOK_FOLDER): PriceBook {
  const { date, baseBt01, currentBt01 } = readJson(
    join(folder, 'edition.json'),
    editionSchema,
  );
  const services = readServices(join(folder, 'services'))
    .map(service => applyIndex(service, currentBt01 / baseBt01))
    .sort((a, b) => TRADES.indexOf(a.trade) - TRADES.indexOf(b.trade));
  return { date, bt01: currentBt01, services };
}

function readServices(folder: string): Service[] {
  const files = readdirSync(folder)
    .filter(name => name.endsWith('.json'))
    .sort()
    .map(name => join(folder, name));
  const fileOfCode = new Map<string, string>();
  const services: Service[] = [];

  for (const file of files) {
    for (const entry of readJson(file, serviceListSchema)) {
      const place = `${file}, service "${entry.code}"`;
      const otherFile = fileOfCode.get(entry.code);
      if (otherFile) {
        throw bookError(place, `the code is already used in ${otherFile}`);
      }
      fileOfCode.set(entry.code, file);
      services.push(check(entry, bookServiceSchema, place));
    }
  }
  return services;
}

function applyIndex(service: Service, factor: number): Service {
  return {
    ...service,
    unitPriceLow: multiplyToCents(service.unitPriceLow, factor),
    unitPriceMid: multiplyToCents(service.unitPriceMid, factor),
    unitPriceHigh: multiplyToCents(service.unitPriceHigh, factor),
  };
}

function readJson<Value>(file: string, schema: z.ZodType<Value>): Value {
  let content: unknown;
  try {
    // TextDecoder drops the byte order mark that some editors save.
    content = JSON.parse(new TextDecoder().decode(readFileSync(file)));
  } catch (error) {
    throw bookError(file, String(error));
  }
  return check(content, schema, file);
}

function check<Value>(
  content: unknown,
  schema: z.ZodType<Value>,
  place: string,
): Value {
  const result = schema.safeParse(content);
  if (!result.success) {
    throw bookError(place, result.error.issues.map(describeIssue).join('; '));
  }
  return result.data;
}

function describeIssue({ path, message }: z.core.$ZodIssue): string {
  return path.length > 0 ? `${path.join('.')}: ${message}` : message;
}

function bookError(place: string, fault: string): StartupError {
  return new StartupError(`Mend the price book in ${place}: ${fault}`);
}
