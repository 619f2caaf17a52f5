import { writeFile } from 'node:fs/promises';
import { drawSamplePlan } from './flat';

// Redraws the sample plan: npx tsx dev/samples/plan/draw.ts

await writeFile(
  new URL('../plan.pdf', import.meta.url),
  await drawSamplePlan(),
);
