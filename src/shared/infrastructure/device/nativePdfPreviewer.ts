import PdfThumbnail from 'react-native-pdf-thumbnail';
import type { PdfPreviewer } from '../../application/ports/PdfPreviewer';

export const nativePdfPreviewer: PdfPreviewer = {
  drawFirstPage: async pdfUri => (await PdfThumbnail.generate(pdfUri, 0)).uri,
};
