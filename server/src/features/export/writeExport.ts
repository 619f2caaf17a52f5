import type { ExportSource } from './ExportSource';
import { writePdf } from './pdf/writePdf';
import { composeBid } from './report/composeBid';
import { composeEstimate } from './report/composeEstimate';
import { writeWorkbook } from './workbook/writeWorkbook';

const COMPOSERS = { estimate: composeEstimate, bid: composeBid };
const WRITERS = { pdf: writePdf, xlsx: writeWorkbook };

export default function writeExport(source: ExportSource): Promise<Uint8Array> {
  const { document, format } = source.request;
  const report = COMPOSERS[document](source);
  return WRITERS[format](report);
}
