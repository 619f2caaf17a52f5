import { describe, expect, it } from 'vitest';
import { toShareableName } from '../files';

describe('toShareableName', () => {
  it.each([
    ['keeps accents', 'Séjour d’Éloïse.pdf', 'Séjour d’Éloïse.pdf'],
    [
      'drops quotes, slashes and line breaks',
      'A/B "C"\nD.xlsx',
      'A B C D.xlsx',
    ],
    [
      'drops what an address would misread',
      'Flat #2 50%?.pdf',
      'Flat 2 50.pdf',
    ],
    ['stays in its folder', '../../plan.pdf', 'plan.pdf'],
    ['names a file of which nothing is left', '///.pdf', 'Aplomb.pdf'],
    [
      'shortens by whole characters',
      `${'🏠'.repeat(80)}.pdf`,
      `${'🏠'.repeat(60)}.pdf`,
    ],
  ])('%s', (_, name, expected) => {
    expect(toShareableName(name)).toBe(expected);
  });
});
