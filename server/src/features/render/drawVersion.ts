import {
  AI_TIMEOUT_MS,
  ILLUSTRATIVE,
  LIMITS,
  type Language,
  type Rendering,
} from '@aplomb/core';
import sharp from 'sharp';
import type { AiClient } from '../../shared/ai/AiClient';
import { ApiError } from '../../shared/http/ApiError';
import { drawLabel } from '../../shared/images/drawLabel';
import { renderPrompt } from './renderPrompt';

/** Image models work at about a megapixel, with sides in multiples of 32. */
const MODEL_PIXELS = 1024 * 1024;
const MODEL_STEP = 32;

interface Size {
  width: number;
  height: number;
}

function scaledToModel({ width, height }: Size, step: number): Size {
  const scale = Math.sqrt(MODEL_PIXELS / (width * height));
  const side = (pixels: number): number =>
    Math.max(1, Math.round((pixels * scale) / step)) * step;
  return { width: side(width), height: side(height) };
}

/** The label is part of the picture, so that no copy can leave the app without it. */
export async function drawVersion(
  ai: AiClient,
  start: Uint8Array,
  rendering: Rendering,
  language: Language,
): Promise<{ bytes: Uint8Array; aspectRatio: number }> {
  const startSize = await sharp(start).metadata();
  const modelSize = scaledToModel(startSize, MODEL_STEP);
  const size = scaledToModel(startSize, 1);
  // Stretched to the model's size and back, never cropped, so that before and after line up.
  const image = await sharp(start)
    .resize({ ...modelSize, fit: 'fill' })
    .flatten({ background: 'white' })
    .jpeg({ quality: 92 })
    .toBuffer();
  const edited = await ai.editImage({
    image,
    ...modelSize,
    prompt: renderPrompt(rendering),
    signal: AbortSignal.timeout(AI_TIMEOUT_MS),
  });

  const bytes = await sharp(edited, { limitInputPixels: LIMITS.imagePixels })
    .resize({ ...size, fit: 'fill' })
    .composite([
      {
        input: await drawLabel(ILLUSTRATIVE[language], size),
        gravity: 'southeast',
      },
    ])
    .jpeg({ quality: 90 })
    .toBuffer()
    .catch(() => {
      throw new ApiError(
        'ai_failed',
        'The model did not answer with a picture.',
      );
    });
  return { bytes, aspectRatio: size.width / size.height };
}
