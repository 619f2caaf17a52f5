import type { TFunction } from 'i18next';

/** Explains the code of a refusal that a record has kept. */
export function failureMessage(code: string | undefined, t: TFunction): string {
  return t(`errors.${code}`, { defaultValue: t('errors.unexpected') });
}
