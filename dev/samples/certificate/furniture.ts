import type { CanvasElement, Content } from 'pdfmake/interfaces';
import { textAt } from './drawPdf';

export const GREY = '#475569';
const GREEN = '#0f766e';

export function shapes(...canvas: CanvasElement[]): Content {
  return { canvas, absolutePosition: { x: 0, y: 0 } };
}

export function polygon(
  color: string,
  ...corners: [number, number][]
): CanvasElement {
  const points = corners.map(([x, y]) => ({ x, y }));
  return { type: 'polyline', closePath: true, color, points };
}

export function panel(
  x: number,
  y: number,
  w: number,
  h: number,
  color: string,
): Content {
  return shapes({ type: 'rect', x, y, w, h, r: 4, color });
}

export function sectionTitle(y: number, title: string): Content[] {
  return [
    panel(36, y, 523, 26, '#e3f4f1'),
    textAt(46, y + 5, title, { fontSize: 13, bold: true, color: GREEN }),
  ];
}

export function pageHeader(): Content[] {
  return [
    panel(36, 20, 523, 20, '#fef3c7'),
    textAt(
      46,
      24,
      'EXEMPLE : logement fictif, sans valeur légale  ·  SAMPLE: an invented home, with no legal value',
      { color: '#78350f' },
    ),
    textAt(36, 50, 'DPE', { fontSize: 30, bold: true, color: GREEN }),
    textAt(112, 62, 'diagnostic de performance énergétique (logement)', {
      fontSize: 15,
      bold: true,
    }),
  ];
}
