import { projectSchema, type AnyRecord } from '@aplomb/core';
import { v4 as randomId } from 'uuid';

const ID_FIELD = /^id$|Id$/;
const ID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** A rendering that has no picture yet is a job on the server, which finishes only the original. */
export function isCopied(record: AnyRecord): boolean {
  return record.type !== 'rendering' || record.imageKey !== undefined;
}

/**
 * The same records under new ids. An id is whatever a field named `id` or `…Id` holds, at any depth.
 * It is replaced wherever it appears, so references follow without this knowing any type of record:
 * in a list, as the key of a decision, or inside the key of a dismissal.
 */
export function withNewIds(records: AnyRecord[]): AnyRecord[] {
  const newIds = new Map<unknown, string>();
  const json = JSON.stringify(records, (field, value: unknown) => {
    if (ID_FIELD.test(field) && !newIds.has(value)) {
      newIds.set(value, randomId());
    }
    return value;
  });
  return JSON.parse(json.replace(ID_PATTERN, id => newIds.get(id) ?? id));
}

/** A long name is cut so that the suffix fits. */
export function nameOfCopy(name: string, suffix: string): string {
  const whole = `${name} ${suffix}`;
  return projectSchema.shape.name.safeParse(whole).success
    ? whole
    : nameOfCopy([...name].slice(0, -1).join(''), suffix);
}
