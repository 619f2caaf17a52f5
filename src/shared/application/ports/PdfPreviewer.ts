export interface PdfPreviewer {
  /** The address of a temporary picture of the first page. */
  drawFirstPage(pdfUri: string): Promise<string>;
}
