import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { stat } from 'react-native-fs';
import { AppError } from '../../application/AppError';
import { refusalOf } from '../../application/fileRefusal';
import type { DocumentChooser } from '../../application/ports/DocumentChooser';
import type { PickedFile } from '../../application/ports/PickedFile';
import { toPath } from './nativePaths';

/** A provider may not know a file's size, or hold it in the cloud, so it is measured on a copy. */
async function toLocalFile(
  picked: DocumentPickerResponse,
): Promise<PickedFile> {
  const file: PickedFile = {
    uri: picked.uri,
    name: picked.name ?? 'document',
    mimeType: picked.type ?? 'application/octet-stream',
    byteCount: picked.size ?? 0,
    kind: 'document',
  };
  // Fetching a file that is bound to be refused would only delay the message.
  if (picked.size && refusalOf(file)) {
    return file;
  }
  // Not under its own name, in which react-native-fs would misread `#` or `%` on Android.
  const [copy] = await keepLocalCopy({
    files: [{ uri: picked.uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(copy.copyError);
  }
  const { size } = await stat(toPath(copy.localUri));
  return { ...file, uri: copy.localUri, byteCount: size };
}

export const nativeDocuments: DocumentChooser = {
  async choose({ accept, isMultiple }) {
    try {
      const picked = await pick({
        type: accept === 'pdf' ? [types.pdf] : [types.pdf, types.images],
        allowMultiSelection: isMultiple,
      });
      return await Promise.all(picked.map(toLocalFile));
    } catch (error) {
      if (
        isErrorWithCode(error) &&
        error.code === errorCodes.OPERATION_CANCELED
      ) {
        return [];
      }
      throw new AppError('pick_failed', String(error));
    }
  },
};
