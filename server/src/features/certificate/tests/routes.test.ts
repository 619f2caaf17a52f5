import { readFile } from 'node:fs/promises';
import { describe, expect, it } from 'vitest';
import { drawPdf } from '../../../../../dev/samples/certificate/drawPdf';
import { pageOfProse } from '../../../../../test/support/documents/certificates';
import { aModelReading } from '../../../../../test/support/documents/modelReading';
import { photograph } from '../../../../../test/support/documents/scans';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { ApiError } from '../../../shared/http/ApiError';

const server = setUpServer();

const SAMPLE = await readFile(
  new URL('../../../../../dev/samples/certificate.pdf', import.meta.url),
);
const BRITISH = await drawPdf([
  pageOfProse('Energy performance certificate', 'Rating D, 215 kWh/m² a year'),
]);

async function upload(bytes) {
  const caller = await server.signUp();
  const project = await caller.createProject();
  const { body } = await caller.upload(project.id, bytes);
  return { caller, fileKey: body.key };
}

async function analyse(bytes, language?) {
  const { caller, fileKey } = await upload(bytes);
  return caller.send('POST', '/ai/certificate', { fileKey, language });
}

describe('with no model', () => {
  it('reads the sample certificate', async () => {
    expect((await analyse(SAMPLE)).body).toMatchObject({
      label: 'E',
      ghgClass: 'D',
      kwhPerM2Year: 287,
      surfaceM2: 92.5,
      pages: 3,
      recommendations: [
        'Insulate the walls from inside',
        'Insulate the loft floor',
        'Fit humidity-controlled ventilation',
        'Fit double glazing',
        'Install an air-to-water heat pump',
      ],
      summary: expect.stringContaining('rated E'),
    });
  });

  it('lists the largest heat loss first', async () => {
    const { heatLoss } = (await analyse(SAMPLE)).body;

    expect(heatLoss.map(loss => loss.percent)).toEqual([31, 22, 18, 14, 9, 6]);
  });

  it('answers in French when asked to', async () => {
    expect((await analyse(SAMPLE, 'fr')).body).toMatchObject({
      recommendations: expect.arrayContaining([
        'Isoler le plancher des combles',
      ]),
      summary: expect.stringContaining('classé E'),
    });
  });

  it('says that it cannot read a foreign certificate', async () => {
    expect(await analyse(BRITISH)).toMatchObject({
      status: 422,
      body: { code: 'unreadable_document' },
    });
  });
});

describe('with a model', () => {
  it('asks only for the summary of a certificate that our code read', async () => {
    await analyse(SAMPLE);

    expect(server.ai.tasks).toMatchObject([{ name: 'certificateSummary' }]);
  });

  it('uses its summary', async () => {
    server.ai.onTask = () => ({ summary: 'Start with the walls.' });

    expect((await analyse(SAMPLE)).body.summary).toBe('Start with the walls.');
  });

  it('still answers when the model fails', async () => {
    server.ai.onTask = () => Promise.reject(new ApiError('ai_failed', 'Down.'));

    expect((await analyse(SAMPLE)).body.summary).toContain('rated E');
  });

  it('reads a foreign certificate', async () => {
    server.ai.onTask = () => aModelReading({ label: 'D', kwhPerM2Year: 215 });

    expect((await analyse(BRITISH)).body).toMatchObject({
      label: 'D',
      kwhPerM2Year: 215,
    });
  });

  it('shows it the text and the picture of what our code could not read', async () => {
    await analyse(BRITISH);

    expect(server.ai.tasks[0].messages.at(-1)).toMatchObject({
      text: expect.stringContaining('Rating D'),
      images: [expect.any(Uint8Array)],
    });
  });
});

describe('refusals', () => {
  it('tells a leaflet from a certificate', async () => {
    const leaflet = await drawPdf([
      pageOfProse('Le diagnostic de performance énergétique note de A à G.'),
    ]);

    expect((await analyse(leaflet)).body.code).toBe('not_a_certificate');
  });

  it('names a damaged file', async () => {
    const { body } = await analyse(SAMPLE.subarray(0, 5_000));

    expect(body.code).toBe('damaged_file');
  });

  it('names a file that needs a password', async () => {
    const locked = await drawPdf([pageOfProse()], { userPassword: 'secret' });

    expect((await analyse(locked)).body.code).toBe('password_protected');
  });

  it('takes no photo for a PDF', async () => {
    const { body } = await analyse(await photograph([], { dpi: 20 }));

    expect(body.code).toBe('unsupported_file');
  });

  it("does not read another user's file", async () => {
    const { fileKey } = await upload(SAMPLE);
    const stranger = await server.signUp();

    const { status } = await stranger.send('POST', '/ai/certificate', {
      fileKey,
    });

    expect(status).toBe(404);
  });
});
