import type { TFunction } from 'i18next';
import type { z } from 'zod';

function typedNumberMessage(kind: unknown, text: string, t: TFunction): string {
  if (kind !== 'ambiguous') {
    return t(
      kind === 'invalid' ? 'validation.notANumber' : 'validation.invalid',
    );
  }
  const figure = text.replace(/[^\d.,]/g, '');
  return t('validation.ambiguous', {
    whole: figure.replace(/[.,]/, ''),
    decimal: `${figure}0`,
  });
}

/** Words a broken rule in the user's language, so that forms can use the server's own schemas. */
export function issueMessage(issue: z.core.$ZodRawIssue, t: TFunction): string {
  if (issue.input === undefined || issue.input === '') {
    return t('validation.required');
  }
  switch (issue.code) {
    case 'too_small':
      if (issue.origin === 'string') {
        return t('validation.tooShort', { limit: issue.minimum });
      }
      return t(issue.inclusive ? 'validation.atLeast' : 'validation.moreThan', {
        limit: issue.minimum,
      });
    case 'too_big':
      return t(
        issue.origin === 'string' ? 'validation.tooLong' : 'validation.atMost',
        { limit: issue.maximum },
      );
    case 'invalid_format':
      return t(
        issue.format === 'email'
          ? 'validation.notAnEmail'
          : 'validation.invalid',
      );
    case 'custom':
      return typedNumberMessage(
        issue.params?.typedNumber,
        String(issue.input),
        t,
      );
    default:
      return t('validation.invalid');
  }
}
