import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { readPdf } from '../../../../../test/support/exports/readPdf';
import { setUpExports } from './setUpExports';

const { author, createProject, download, pdfOf } = setUpExports();

function aPicture() {
  return sharp({
    create: { width: 64, height: 48, channels: 3, background: 'teal' },
  })
    .jpeg()
    .toBuffer();
}

function aRendering(fields) {
  const stamp = '2026-01-05T10:00:00.000Z';
  return {
    type: 'rendering',
    id: randomUUID(),
    sourcePhotoKey: randomUUID(),
    prompt: 'Oak flooring',
    version: 1,
    createdAt: stamp,
    updatedAt: stamp,
    ...fields,
  };
}

async function pdfWithUpload(sceneAround, bytes = aPicture()) {
  const key = randomUUID();
  const projectId = await createProject(sceneAround(key));
  await author().upload(projectId, await bytes, key);
  return readPdf(await download(projectId));
}

describe('the cover photo', () => {
  it('is printed', async () => {
    const pdf = await pdfWithUpload(coverPhotoKey => ({
      project: { coverPhotoKey },
    }));

    expect(pdf.pictureCount).toBe(1);
  });

  it('is labelled if it is a rendering, even a deleted one', async () => {
    const deletedAt = '2026-01-05T10:00:00.000Z';

    const pdf = await pdfWithUpload(key => ({
      project: { coverPhotoKey: key },
      records: [aRendering({ imageKey: key, deletedAt })],
    }));

    expect(pdf.pages[0]).toContain('Illustrative, non-contractual');
  });

  it('is left out until it is uploaded', async () => {
    const pdf = await pdfOf({ project: { coverPhotoKey: randomUUID() } });

    expect(pdf.pictureCount).toBe(0);
  });

  it('is left out if its key names a file that is no picture', async () => {
    const somePdf = download(await createProject());

    const pdf = await pdfWithUpload(
      coverPhotoKey => ({ project: { coverPhotoKey } }),
      somePdf,
    );

    expect(pdf.pictureCount).toBe(0);
  });
});

describe('renderings', () => {
  it('prints only the saved ones that have an image', async () => {
    const pdf = await pdfWithUpload(imageKey => ({
      records: [
        aRendering({ imageKey, isSaved: true }),
        aRendering({ imageKey }),
        aRendering({ isSaved: true }),
      ],
    }));

    expect(pdf.pictureCount).toBe(1);
  });

  it('labels each one as illustrative', async () => {
    const pdf = await pdfWithUpload(imageKey => ({
      records: [
        aRendering({ imageKey, isSaved: true }),
        aRendering({ imageKey, isSaved: true }),
      ],
    }));

    expect(pdf.text.match(/Illustrative, non-contractual/g)).toHaveLength(2);
  });
});
