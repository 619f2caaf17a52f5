import { BUNDLES, partsOf } from './review/bundles';
import { COMPANION_RULES } from './review/forgottenWork';
import { TEMPLATE_CODES } from './templates/draftRoom';

/** Every service that a template or a rule names, and that the book should therefore have. */
export function codesNamedByRules(): string[] {
  const inRules = COMPANION_RULES.flatMap(({ when, suggest, unless = [] }) => [
    ...when,
    suggest,
    ...unless,
  ]);
  const inBundles = [...BUNDLES.keys()].flatMap(code => [
    code,
    ...partsOf(code, 'bathroom'),
  ]);
  return [...new Set([...TEMPLATE_CODES, ...inRules, ...inBundles])];
}
