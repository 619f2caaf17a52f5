import { LIMITS } from '@aplomb/core';
import sharp, { type Raw, type Sharp } from 'sharp';
import { heightOf, widthOf, type Box } from './Box';

/** Opaque RGBA, row after row. */
export interface Pixels {
  data: Uint8Array | Uint8ClampedArray;
  width: number;
  height: number;
}

/** A PDF page, measured in points, or a picture, measured in pixels. */
export interface Sheet {
  readonly box: Box;
  /** Draws a region that lies within `box`. Its longer side gets `sidePixels`, so no sheet is too large to draw. */
  draw(region: Box, sidePixels: number): Promise<Pixels>;
  /** The same sheet, turned clockwise. */
  turned(degrees: QuarterTurn): Sheet;
}

export const QUARTER_TURNS = [0, 90, 180, 270] as const;
export type QuarterTurn = (typeof QUARTER_TURNS)[number];

const LONGEST_SIDE_PIXELS = 4_096;

export function longerSideOf(box: Box): number {
  return Math.max(widthOf(box), heightOf(box));
}

export function drawingSize(
  region: Box,
  sidePixels: number,
): { width: number; height: number; scale: number } {
  const scale =
    Math.min(sidePixels, LONGEST_SIDE_PIXELS) / longerSideOf(region);
  return {
    width: Math.max(1, Math.round(widthOf(region) * scale)),
    height: Math.max(1, Math.round(heightOf(region) * scale)),
    scale,
  };
}

export function toSharp({ data, width, height }: Pixels): Sharp {
  return sharp(data, { raw: { width, height, channels: 4 } });
}

/** The whole sheet as a model takes it. */
export async function drawAsJpeg(
  sheet: Sheet,
  sidePixels: number,
): Promise<Uint8Array> {
  const pixels = await sheet.draw(sheet.box, sidePixels);
  return toSharp(pixels).jpeg().toBuffer();
}

/** Opaque pixels, in colour or in grey. */
export class Picture implements Sheet {
  readonly box: Box;

  constructor(
    private readonly data: Pixels['data'],
    private readonly raw: Raw,
    private readonly rotation = 0,
  ) {
    const { width, height } = raw;
    const [right, bottom] = rotation % 180 ? [height, width] : [width, height];
    this.box = { left: 0, top: 0, right, bottom };
  }

  async draw(region: Box, sidePixels: number): Promise<Pixels> {
    const { width, height } = drawingSize(region, sidePixels);
    const data = await sharp(this.data, { raw: this.raw })
      .rotate(this.rotation)
      .extract({
        left: Math.floor(region.left),
        top: Math.floor(region.top),
        width: Math.ceil(widthOf(region)),
        height: Math.ceil(heightOf(region)),
      })
      .resize(width, height, { fit: 'fill' })
      .ensureAlpha()
      .toBuffer();
    return { data, width, height };
  }

  turned(degrees: QuarterTurn): Sheet {
    return new Picture(this.data, this.raw, this.rotation + degrees);
  }
}

export async function openPicture(bytes: Uint8Array): Promise<Sheet> {
  const { data, info } = await sharp(bytes, {
    limitInputPixels: LIMITS.imagePixels,
  })
    .autoOrient()
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;
  return new Picture(data, { width, height, channels });
}
