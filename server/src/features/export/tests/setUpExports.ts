import type {
  AnyRecord,
  ExportRequest,
  LineItem,
  Project,
  WorkPackage,
} from '@aplomb/core';
import { beforeAll } from 'vitest';
import { aLine, aPackage, aZone } from '../../../../../test/support/builders';
import type { Caller } from '../../../../../test/support/Caller';
import { readPdf } from '../../../../../test/support/exports/readPdf';
import { Workbook } from '../../../../../test/support/exports/Workbook';
import { setUpServer } from '../../../../../test/support/server/setUpServer';

interface Scene {
  project?: Partial<Project>;
  records?: AnyRecord[];
  request?: Partial<ExportRequest>;
}

/** A zone with one package, which holds these lines in this order. */
export function inZone(
  name: string,
  lines: LineItem[],
  packageFields: Partial<WorkPackage> = {},
) {
  const zone = aZone({ name });
  const workPackage = aPackage({ zoneId: zone.id, ...packageFields });
  return [
    zone,
    workPackage,
    ...lines.map((line, order) => ({
      ...line,
      order,
      packageId: workPackage.id,
    })),
  ];
}

/** Each comes to half a cent, which binary arithmetic rounds the wrong way. */
export function halfCentLines() {
  return [
    aLine({ label: 'Primer', quantity: 2.5, unitPriceMid: 19.99 }),
    aLine({ label: 'Grout', quantity: 3.5, unitPriceMid: 10.01 }),
  ];
}

export function setUpExports() {
  const server = setUpServer();
  let author: Caller;
  beforeAll(async () => {
    author = await server.signUp({ displayName: 'Camille Martin' });
    await author.send('PATCH', '/account', { company: 'Atelier Martin' });
  });

  async function createProject({ project, records = [] }: Scene = {}) {
    const { id } = await author.createProject(project);
    await author.push(...records.map(record => ({ ...record, projectId: id })));
    return id;
  }

  function post(projectId: string, request: Partial<ExportRequest> = {}) {
    return author.send('POST', '/exports', {
      projectId,
      format: 'pdf',
      ...request,
    });
  }

  async function download(projectId: string, request?: Partial<ExportRequest>) {
    const { body } = await post(projectId, request);
    return (await author.download(body.key)).bytes;
  }

  return {
    server,
    author: () => author,
    createProject,
    post,
    download,
    pdfOf: async (scene: Scene) =>
      readPdf(await download(await createProject(scene), scene.request)),
    workbookOf: async (scene: Scene) =>
      new Workbook(
        await download(await createProject(scene), {
          ...scene.request,
          format: 'xlsx',
        }),
      ),
  };
}
