import type { Feature, FileContent } from 'write-excel-file/node';
import { insertElementMarkupAccordingToOrderOfSiblings as insertElement } from 'write-excel-file/utility';

const SHEET_FILE = 'xl/worksheets/sheet{id}.xml';

/** Prints each sheet one page wide, so that the totals stay beside their lines on paper. */
export const fitToPageWidth: Feature<FileContent | string> = {
  files: {
    transform: {
      [SHEET_FILE]: {
        transform: xml =>
          insertElement(
            xml,
            SHEET_FILE,
            'worksheet',
            '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>',
          ),
        transformElementAttributes: (tagName, attributes) =>
          tagName === 'pageSetup'
            ? { ...attributes, fitToHeight: 0 }
            : attributes,
      },
    },
  },
};
