import { ENERGY_CLASSES, type EnergyClass } from '@aplomb/core';
import type { Content } from 'pdfmake/interfaces';
import { textAt } from './drawPdf';
import { GREY, polygon, shapes } from './furniture';
import type { Home } from './home';

interface Scale {
  x: number;
  y: number;
  /** The height of a plain arrow. */
  size: number;
  colours: string[];
}

const ENERGY: Scale = {
  x: 160,
  y: 290,
  size: 24,
  colours: [
    '#009c6d',
    '#52b153',
    '#a5cc74',
    '#f4e70f',
    '#f0b40f',
    '#eb8235',
    '#d7221f',
  ],
};
const EMISSIONS: Scale = {
  x: 410,
  y: 330,
  size: 13,
  colours: [
    '#a4dbf8',
    '#8cb4d3',
    '#7792b1',
    '#606f8f',
    '#4d5271',
    '#393551',
    '#281b35',
  ],
};
/** These are multiples of a plain arrow's height. */
const PITCH = 1.12;
const ENLARGEMENT = 1.9;

const SMALL_PRINT = { fontSize: 7, color: GREY };
const FIGURE = { fontSize: 20, bold: true };

function topOf(scale: Scale, letter: EnergyClass): number {
  return scale.y + ENERGY_CLASSES.indexOf(letter) * scale.size * PITCH;
}

function arrows(scale: Scale, own: EnergyClass): Content[] {
  const { x, size, colours } = scale;
  return ENERGY_CLASSES.flatMap((letter, rank) => {
    const height = letter === own ? size * ENLARGEMENT : size;
    const top =
      topOf(scale, letter) + (letter > own ? size * (ENLARGEMENT - 1) : 0);
    const end = x + size * (2 + rank * 0.75);
    return [
      shapes(
        polygon(
          colours[rank] ?? GREY,
          [x, top],
          [end, top],
          [end + size / 2, top + height / 2],
          [end, top + height],
          [x, top + height],
        ),
      ),
      textAt(x + size / 4, top + height * 0.07, letter, {
        fontSize: height * 0.7,
        bold: true,
        color: 'white',
      }),
    ];
  });
}

export function scales(home: Home): Content[] {
  return [
    textAt(ENERGY.x, 279, 'logement extrêmement performant', SMALL_PRINT),
    ...arrows(ENERGY, home.label),
    textAt(ENERGY.x, 500, 'logement extrêmement peu performant', SMALL_PRINT),
    textAt(EMISSIONS.x, 298, 'Dont émissions de gaz\nà effet de serre', {
      bold: true,
    }),
    ...arrows(EMISSIONS, home.ghgClass),
  ];
}

export function labelBox(home: Home): Content[] {
  const y = topOf(ENERGY, home.label);
  const cell = {
    type: 'rect',
    y,
    w: 58,
    h: ENERGY.size * ENLARGEMENT,
    lineWidth: 1.2,
  } as const;
  return [
    shapes({ ...cell, x: 43 }, { ...cell, x: 101 }),
    textAt(52, y + 5, String(home.kwh), FIGURE),
    textAt(52, y + 32, 'kWh/m²/an', { fontSize: 7 }),
    textAt(116, y + 5, String(home.co2), FIGURE),
    textAt(106, y + 32, 'kg CO₂/m²/an', { fontSize: 7 }),
  ];
}

const LOSSES = [
  {
    element: 'ventilation',
    caption: 'ventilation',
    x: 62,
    y: 150,
    from: [145, 205],
    to: [112, 182],
  },
  {
    element: 'roof',
    caption: 'toiture ou plafond',
    x: 222,
    y: 150,
    from: [187, 200],
    to: [215, 178],
  },
  {
    element: 'openings',
    caption: 'portes et fenêtres',
    x: 40,
    y: 222,
    from: [140, 247],
    to: [98, 247],
  },
  {
    element: 'walls',
    caption: 'murs',
    x: 250,
    y: 222,
    from: [200, 247],
    to: [240, 247],
  },
  {
    element: 'bridges',
    caption: 'ponts thermiques',
    x: 56,
    y: 305,
    from: [138, 274],
    to: [116, 297],
  },
  {
    element: 'floor',
    caption: 'plancher bas',
    x: 176,
    y: 305,
    from: [188, 274],
    to: [188, 298],
  },
] as const;

export function lossDiagram(home: Home): Content[] {
  return [
    shapes(
      polygon(
        '#dbe3ec',
        [168, 178],
        [208, 214],
        [208, 280],
        [128, 280],
        [128, 214],
      ),
    ),
    ...LOSSES.map(({ from: [x1, y1], to: [x2, y2] }) =>
      shapes({
        type: 'line',
        x1,
        y1,
        x2,
        y2,
        lineWidth: 4,
        lineColor: '#fb923c',
        lineCap: 'round',
      }),
    ),
    ...LOSSES.map(({ caption, x, y }) => textAt(x, y, caption)),
    // As in real certificates, the order of printing does not pair a figure with its caption.
    ...LOSSES.toReversed().map(({ element, x, y }) =>
      textAt(x, y + 12, `${home.heatLoss[element]}%`, FIGURE),
    ),
  ];
}
