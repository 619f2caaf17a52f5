import { BookSearch } from '@aplomb/core';
import { expect, it } from 'vitest';
import { book } from './realBook';

const search = new BookSearch(book);

it.each([
  ['without its accent', 'faience', 'wall-tiling'],
  ['in the plural', 'baignoires', 'bath'],
  ['with a typo', 'carelage sol', 'floor-tiling'],
  ['while it is being typed', 'lamin flo', 'laminate-floor'],
  ['in English', 'walk-in shower', 'walk-in-shower'],
  ['with little words around it', 'une douche à l’italienne', 'walk-in-shower'],
])('finds a service %s', (_how, query, code) => {
  const firstThree = search.find(query).slice(0, 3);

  expect(firstThree.map(service => service.code)).toContain(code);
});

it('finds nothing for a word that is no building work', () => {
  expect(search.find('giraffe')).toEqual([]);
});

it('shortlists each job in a sentence', () => {
  const services = search.shortlist(
    'Je veux repeindre le plafond, poser un sol stratifié et changer le tableau électrique.',
    15,
  );

  expect(services.map(service => service.code)).toEqual(
    expect.arrayContaining([
      'paint-ceiling',
      'laminate-floor',
      'consumer-unit',
    ]),
  );
});
