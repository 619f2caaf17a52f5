import { buffer } from 'node:stream/consumers';
import { readPdf } from './readPdf';

const pdf = await readPdf(await buffer(process.stdin));
process.stdout.write(pdf.text);
