import { writeFile } from 'node:fs/promises';
import { drawPdf } from './drawPdf';
import { SAMPLE_HOME } from './home';
import { certificatePages } from './pages';

const pdf = await drawPdf(certificatePages(SAMPLE_HOME), {
  // With a fixed date, drawing it again changes the file only if the drawing changed.
  info: {
    title: 'Sample energy certificate',
    creationDate: new Date('2026-09-15'),
  },
});
await writeFile(new URL('../certificate.pdf', import.meta.url), pdf);
