import { BUNDLES, partsOf } from './review/bundles';
import { COMPANION_RULES } from './review/forgottenWork';
import { ROOM_TEMPLATES } from './templates/draftRoom';

/** Every service that a template or a rule names, and that the book should therefore have. */
export function codesNamedByRules(): string[] {
  const inTemplates = Object.values(ROOM_TEMPLATES)
    .flatMap(template => Object.values(template).flat())
    .map(entry => entry.code);
  const inRules = COMPANION_RULES.flatMap(({ when, suggest, unless = [] }) => [
    ...when,
    suggest,
    ...unless,
  ]);
  const inBundles = [...BUNDLES.keys()].flatMap(code => [
    code,
    ...partsOf(code, 'bathroom'),
  ]);
  return [...new Set([...inTemplates, ...inRules, ...inBundles])];
}
