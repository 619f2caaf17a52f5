// Each part is SVG, on a sheet of 800 by 600.

export function box(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function oval(
  x: number,
  y: number,
  rx: number,
  ry: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${rx}" ry="${ry}" fill="${fill}"/>`;
}

export function shape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function line(path: string, stroke: string, width: number): string {
  return `<path d="${path}" fill="none" stroke="${stroke}" stroke-width="${width}" stroke-linecap="round"/>`;
}

export function at(x: number, y: number, ...parts: string[]): string {
  return `<g transform="translate(${x} ${y})">${parts.join('')}</g>`;
}

export const SHADOW = '#0000001c';

/** The back wall runs from x 120 to 680, and meets the floor at y 400. */
export function emptyRoom(wall: string, floor: string): string {
  const joints = Array.from({ length: 15 }, (_, index) =>
    line(`M${120 + index * 40} 400L${-120 + index * 74.3} 600`, SHADOW, 1.5),
  );
  return [
    box(0, 0, 800, 600, wall),
    shape('M0 0H40L120 50V400L0 500Z', '#00000016'),
    shape('M800 0H760L680 50V400L800 500Z', '#0000000c'),
    shape('M40 0H760L680 50H120Z', '#faf8f4'),
    shape('M120 400H680L800 500V600H0V500Z', floor),
    ...joints,
    shape('M0 500L120 400H680L800 500V482L680 388H120L0 482Z', '#faf8f4'),
  ].join('');
}

export function sashWindow(width: number, height: number): string {
  return [
    box(0, 0, width, height, '#ffffff', 3),
    box(9, 9, width - 18, height - 18, '#cfe7f7'),
    oval(width * 0.32, 36, 18, 7, '#ffffff'),
    shape(
      `M9 ${height - 9}V${height - 34}Q${width / 3} ${height - 62} ${width - 9} ${height - 28}V${height - 9}Z`,
      '#a9cfae',
    ),
    box(width / 2 - 3, 9, 6, height - 18, '#ffffff'),
    box(9, height * 0.42, width - 18, 5, '#ffffff'),
    box(-8, height - 2, width + 16, 9, '#f4f1ea', 2),
  ].join('');
}

export function pendant(drop: number, shade: string): string {
  return [
    line(`M0 0V${drop}`, '#3b3f45', 2),
    oval(0, drop + 28, 8, 8, '#ffe9a8'),
    shape(`M-30 ${drop + 28}a30 28 0 0 1 60 0Z`, shade),
  ].join('');
}

/** Stands on its origin. */
export const PLANT = [
  oval(0, 0, 34, 7, SHADOW),
  ...[-38, 36, -18, 17, 0].map((angle, index) => {
    const leaf = oval(
      0,
      -108 - index * 4,
      13,
      52 + index * 3,
      index % 2 ? '#4f8a5b' : '#38704a',
    );
    return `<g transform="rotate(${angle} 0 -48)">${leaf}</g>`;
  }),
  shape('M-28 -54H28L21 0H-21Z', '#bd6a43'),
  box(-31, -62, 62, 11, '#cc7a52', 3),
].join('');

export const FRAMED_PRINT = [
  box(0, 0, 116, 88, '#4a3a2e', 2),
  box(5, 5, 106, 78, '#f7eedd'),
  oval(38, 32, 14, 14, '#de8b57'),
  shape('M13 75L45 45L62 60L80 38L103 75Z', '#56806b'),
].join('');
