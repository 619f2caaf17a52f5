import { NOTHING_READ } from '../../../dev/server/ai/certificate';
import type { ModelReading } from '../../../server/src/features/certificate/model/askForReading';

export function aModelReading(
  fields: Partial<ModelReading> = {},
): ModelReading {
  return { ...NOTHING_READ, ...fields };
}
