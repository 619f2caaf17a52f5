import type { PickedFile } from './PickedFile';

export interface DocumentRequest {
  accept: 'pdf' | 'pdfOrImage';
  isMultiple: boolean;
}

export interface DocumentChooser {
  /** Empty if the user cancels. Some providers ignore `accept`, so a file may be of another type. */
  choose(request: DocumentRequest): Promise<PickedFile[]>;
}
