import { estimatePartsOf } from '@aplomb/core';
import type { StoredSource } from './ExportSource';
import { refuseOverlongPdf } from './refuseOverlongPdf';
import writeExport from './writeExport';

/** Runs in the worker pool. */
export default function writeStoredExport({
  recordsJson,
  ...rest
}: StoredSource): Promise<Uint8Array> {
  const source = { ...rest, parts: estimatePartsOf(JSON.parse(recordsJson)) };
  refuseOverlongPdf(source);
  return writeExport(source);
}
