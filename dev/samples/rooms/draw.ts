import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { SCENES } from './scenes';

// Writes dev/samples/room-*.jpg. Run it with `npx tsx dev/samples/rooms/draw.ts`.

for (const [name, parts] of Object.entries(SCENES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 800 600">${parts.join('')}</svg>`;
  await sharp(Buffer.from(svg))
    .jpeg({ quality: 88, mozjpeg: true })
    .toFile(fileURLToPath(new URL(`../room-${name}.jpg`, import.meta.url)));
}
