import { exportRequestSchema } from '@aplomb/core';
import { aProject } from '../../../../test/support/builders';
import { ShareExportUseCase } from '../application/ShareExportUseCase';

function setUp({ setAsideCount = 0 } = {}) {
  const project = aProject({ coverPhotoKey: 'cover' });
  const records = {
    find: async () => project,
    digests: async () => new Map([[project.id, { setAsideCount }]]),
  };
  const files = { ensureUploaded: jest.fn(async () => {}), share: jest.fn() };
  const finishEstimate = { execute: jest.fn() };
  const leaving = new AbortController();
  const useCase = new ShareExportUseCase(
    records as never,
    { syncNow: async () => {} },
    { build: async () => ({ key: 'export', fileName: 'Estimate.pdf' }) },
    files as never,
    finishEstimate as never,
  );
  const share = (document = 'estimate') =>
    useCase.execute(
      exportRequestSchema.parse({
        projectId: project.id,
        format: 'pdf',
        document,
      }),
      {
        onStep: () => {},
        signal: leaving.signal,
      },
    );
  return { share, files, finishEstimate, leaving };
}

it('refuses while the server lacks changes that are on the screen', async () => {
  const { share } = setUp({ setAsideCount: 1 });

  await expect(share()).rejects.toMatchObject({ code: 'changes_set_aside' });
});

it('sends the cover photo for the PDF', async () => {
  const { share, files } = setUp();

  await share();

  expect(files.ensureUploaded).toHaveBeenCalledWith('cover');
});

it('goes on without a cover photo that cannot be sent', async () => {
  const { share, files } = setUp();
  files.ensureUploaded.mockRejectedValue(new Error('Upload failed'));

  await share();

  expect(files.share).toHaveBeenCalledTimes(1);
});

it('opens no share sheet once the user has left', async () => {
  const { share, files, leaving } = setUp();

  const sharing = share();
  leaving.abort();
  await sharing;

  expect(files.share).not.toHaveBeenCalled();
});

it('does not mark the project ready for a bid sheet', async () => {
  const { share, finishEstimate } = setUp();

  await share('bid');

  expect(finishEstimate.execute).not.toHaveBeenCalled();
});
