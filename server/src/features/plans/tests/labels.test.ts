import { describe, expect, it } from 'vitest';
import { findArea } from '../labels/areas';
import { findLabels } from '../labels/findLabels';
import { mergeSheets, roomsOfSheet, withDistinctNames } from '../labels/rooms';

/** Lines one under the other, centred on x. */
function label(x: number, y: number, ...texts: string[]) {
  return texts.map((text, row) => ({
    text,
    left: x - text.length * 2.5,
    right: x + text.length * 2.5,
    top: y + row * 13,
    bottom: y + row * 13 + 10,
  }));
}

function sheet(...labels: ReturnType<typeof label>[]) {
  return roomsOfSheet(findLabels(labels.flat().sort((a, b) => a.top - b.top)));
}

function listed(rooms: ReturnType<typeof sheet>) {
  return rooms.map(({ name, areaM2 }) =>
    areaM2 ? `${name} = ${areaM2}` : name,
  );
}

describe('an area', () => {
  it.each([
    '12,50 m²',
    '12.5m2',
    'S = 12,50 m2',
    'S: 12.5',
    '12m²50',
    '(12.5 sq m)',
    '135 sq ft / 12.5 m²',
    '12.50 m?',
  ])('is read from %s', text => {
    expect(findArea(text)).toMatchObject({ areaM2: 12.5, isSurelyArea: true });
  });

  it.each(['1,000 sq ft', '1000 SF', '1000 sq. ft.', '1000 ft²'])(
    'is converted from %s',
    text => {
      expect(findArea(text)?.areaM2).toBe(92.903);
    },
  );

  it.each([
    `12'6" x 10'`,
    '3,20 x 4,10 m',
    'HSP 2.50 m',
    '3.45',
    '2,80 m',
    '31 m³',
    'S=B47 m2',
    '21 5m²',
    '2m50',
    '12 ft',
  ])('is not seen in %s', text => {
    expect(listed(sheet(label(100, 100, 'Bedroom', text)))).toEqual([
      'Bedroom',
    ]);
  });
});

describe('a label', () => {
  it.each([
    [['Salle de bains', '4,2 m²']],
    [['Salle de bains : 4,2 m²']],
    [['SALLE DE', 'BAINS', 'S = 4,2 m²']],
    [['Salle de bains', 'Carrelage', '4,2 m²', 'HSP 2,50 m']],
    [['4,2 m²', 'Salle de bains']],
  ])('is read from %j', lines => {
    expect(sheet(label(100, 100, ...lines))).toEqual([
      { name: 'Salle de bains', roomType: 'bathroom', areaM2: 4.2 },
    ]);
  });

  it('may have an unusual name if it has an area', () => {
    expect(listed(sheet(label(100, 100, 'Sauna', '3 m²')))).toEqual([
      'Sauna = 3',
    ]);
  });

  it.each([
    'Armoire',
    '12 Garden Street',
    'Living area: 880 SF',
    'Meuble cuisine',
    'Kitchen island',
    'Porte d’entrée',
    'Surface habitable 62 m²',
    'Ground floor 540 sq ft',
  ])('is not made of "%s"', text => {
    expect(sheet(label(100, 100, text))).toEqual([]);
  });

  it('does not take the area of the room beside it', () => {
    expect(
      listed(
        sheet(label(100, 113, 'Placard'), label(250, 100, 'WC', '1.55 m²')),
      ),
    ).toEqual(['WC = 1.55', 'Placard']);
  });
});

describe('a table of areas', () => {
  const names = label(500, 100, 'Pièce', 'Séjour', 'Cuisine', 'Total');
  const areas = label(650, 100, 'Surface (m²)', '22,5', '8', '30,5');

  it('gives its rooms and not its total', () => {
    expect(listed(sheet(names, areas))).toEqual([
      'Séjour = 22.5',
      'Cuisine = 8',
    ]);
  });

  it('gives its areas to the rooms of the drawing', () => {
    expect(listed(sheet(label(100, 300, 'Cuisine'), names, areas))).toEqual([
      'Cuisine = 8',
      'Séjour = 22.5',
    ]);
  });
});

describe('rooms that are alike', () => {
  const bedroom = (x: number, area = '10 m²') => label(x, 100, 'Chambre', area);

  it('are numbered when one sheet shows both', () => {
    expect(
      listed(withDistinctNames(sheet(bedroom(100), bedroom(300)))),
    ).toEqual(['Chambre 1 = 10', 'Chambre 2 = 10']);
  });

  it('are one room when two sheets show it', () => {
    expect(
      listed(mergeSheets([sheet(label(9, 9, 'CHAMBRE')), sheet(bedroom(100))])),
    ).toEqual(['Chambre = 10']);
  });

  it('are two rooms when two sheets give different areas', () => {
    expect(
      mergeSheets([sheet(bedroom(100)), sheet(bedroom(100, '12 m²'))]),
    ).toHaveLength(2);
  });
});

it('refuses more than 200 rooms', () => {
  const labels = Array.from({ length: 201 }, (_, index) =>
    label(100, index * 100, 'Bureau'),
  );

  expect(() => sheet(...labels)).toThrow('200 rooms at most');
});
