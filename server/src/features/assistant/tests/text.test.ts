import { describe, expect, it } from 'vitest';
import { readFigures } from '../text/readFigures';
import { readQuality } from '../text/readPreferences';
import { readCeilingHeight, readSite } from '../text/readSite';
import { readScope } from '../text/readWish';
import { withCorrections } from '../text/withCorrections';

describe('figures', () => {
  it.each([
    ['12,5 m²', 12.5, 'm2'],
    ['12.5M2', 12.5, 'm2'],
    ['cinq mètres carrés', 5, 'm2'],
    ['24 sqm', 24, 'm2'],
    ['100 sq ft', 9.29, 'm2'],
    ['1 200 m2', 1200, 'm2'],
    ['4x3', 12, 'm2'],
    ['4m x 2m50', 10, 'm2'],
    ['250 x 200 cm', 5, 'm2'],
    ['3 m by 60 cm', 1.8, 'm2'],
    ['30 ml', 30, 'm'],
    ['deux portes', 2, 'unit'],
    ['3 pipes', 3, 'unit'],
  ])('reads "%s"', (text, value, unit) => {
    expect(readFigures(text)).toMatchObject([{ value, unit }]);
  });

  it('does not guess at a number that could mean two things', () => {
    expect(readFigures('1,200 sq ft')).toEqual([]);
  });

  it.each([
    ['ma sdb fait environ 6m2', 'bathroom'],
    ['a 12 m² master bedroom', 'bedroom'],
    ['kitchen (3 x 4)', 'kitchen'],
    ['kitchen, 9 m² of wall', undefined],
    ['3 m² in the kitchen', undefined],
  ])('knows whose area is in "%s"', (text, room) => {
    expect(readFigures(text)[0]?.areaOf?.id).toBe(room);
  });

  it('puts a corrected number in place of the first', () => {
    expect(withCorrections('5 volets, euh non 6 en fait, et une porte')).toBe(
      '6 volets, et une porte',
    );
  });

  it('leaves alone a number that follows "no" and counts something else', () => {
    expect(withCorrections('5 shutters, no 2 doors')).toBe(
      '5 shutters, no 2 doors',
    );
  });
});

describe('the site', () => {
  it.each([
    ['third floor, no lift', { floor: 3, hasLift: false }],
    ['au 5ème étage avec ascenseur', { floor: 5, hasLift: true }],
    ["we don't have a lift", { hasLift: false }],
    ['il n’y a pas d’ascenseur', { hasLift: false }],
    ['we will be living there', { isOccupied: true }],
    ['nobody lives there', { isOccupied: false }],
    ['immeuble de 1900', { isOldBuilding: true }],
    ['a new floor in the second bedroom', {}],
  ])('reads "%s"', (text, site) => {
    expect(readSite(text)).toEqual(site);
  });

  it('reads a ceiling height', () => {
    expect(readCeilingHeight('salon de 30 m2, 3m20 sous plafond')).toBe(3.2);
  });
});

describe('wishes', () => {
  it.each([
    ['redo the bathroom', 'renovate'],
    ['renovate the family bathroom', 'renovate'],
    ['tout refaire', 'gut'],
    ['un coup de frais', 'refresh'],
    ['redo the wiring', undefined],
    ['refaire le sol de la cuisine', undefined],
  ])('reads the scope of "%s"', (wish, scope) => {
    expect(readScope(wish)).toBe(scope);
  });

  it.each([
    ['du haut de gamme', 'premium'],
    ['as cheap as possible', 'economy'],
    ['nothing too high-end', undefined],
  ])('reads the quality of "%s"', (text, quality) => {
    expect(readQuality(text)).toBe(quality);
  });
});
