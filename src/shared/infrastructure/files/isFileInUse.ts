import { fileKeysOf } from '../../application/fileKeys';
import {
  ACCOUNT_SCOPE,
  type RecordRepository,
} from '../../application/ports/RecordRepository';

export async function isFileInUse(
  records: RecordRepository,
  projectId: string,
  key: string,
): Promise<boolean> {
  const candidates = [
    ...(await records.list(ACCOUNT_SCOPE, 'project')),
    ...(await records.listAll(projectId)),
  ];
  return candidates.some(record => fileKeysOf(record).includes(key));
}
