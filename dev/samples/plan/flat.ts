import type { Content } from 'pdfmake/interfaces';
import { drawPdf, textAt } from '../certificate/drawPdf';

/** In metres, from the flat's top left corner. */
interface DrawnRoom {
  name: string;
  x: number;
  y: number;
  width: number;
  depth: number;
}

const POINTS_PER_METRE = 56;
const MARGIN = 60;

const FLAT: DrawnRoom[] = [
  { name: 'Living room', x: 0, y: 0, width: 5, depth: 4.4 },
  { name: 'Bedroom', x: 5, y: 0, width: 3, depth: 4.4 },
  { name: 'Kitchen', x: 0, y: 4.4, width: 3.76, depth: 2.5 },
  { name: 'Hall', x: 3.76, y: 4.4, width: 2.24, depth: 2.5 },
  { name: 'Bathroom', x: 6, y: 4.4, width: 2, depth: 2.5 },
];

function drawRoom({ name, width, depth, ...corner }: DrawnRoom): Content[] {
  const x = MARGIN + corner.x * POINTS_PER_METRE;
  const y = MARGIN + corner.y * POINTS_PER_METRE;
  const w = width * POINTS_PER_METRE;
  const h = depth * POINTS_PER_METRE;
  const label = `${name}\n${(width * depth).toFixed(2)} m²`;
  return [
    {
      canvas: [{ type: 'rect', x: 0, y: 0, w, h, lineWidth: 5 }],
      absolutePosition: { x, y },
    },
    {
      columns: [{ text: label, width: w, alignment: 'center', fontSize: 11 }],
      absolutePosition: { x, y: y + h / 2 - 14 },
    },
  ];
}

export function samplePlanPage(): Content[] {
  return [
    ...FLAT.flatMap(drawRoom),
    textAt(MARGIN, 480, 'Sample flat. Total area 55.20 m²', { bold: true }),
  ];
}

/** A made-up flat of five rooms, as a PDF. */
export function drawSamplePlan(): Promise<Buffer> {
  return drawPdf([samplePlanPage()]);
}
