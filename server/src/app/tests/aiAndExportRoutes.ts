import { NOT_FOUND, UNKNOWN_PROJECT, type Attempt } from './Attempt';

export const AI_AND_EXPORT_ROUTES: Record<string, Attempt[]> = {
  'POST /ai/chat': [
    {
      with: 'their project',
      call: (stranger, { projectId }) =>
        stranger.send('POST', '/ai/chat', {
          projectId,
          messages: [{ role: 'user', text: 'What is in it?' }],
        }),
      gets: UNKNOWN_PROJECT,
    },
  ],
  'POST /ai/certificate': [
    {
      with: 'their file key',
      call: (stranger, { fileKey }) =>
        stranger.send('POST', '/ai/certificate', { fileKey }),
      gets: NOT_FOUND,
    },
  ],
  'POST /ai/render': [
    {
      with: 'their photo',
      call: (stranger, { photoKey }) =>
        stranger.send('POST', '/ai/render', { photoKey }),
      gets: NOT_FOUND,
    },
    {
      with: 'their rendering as parent',
      call: (stranger, { renderingId }, { photoKey }) =>
        stranger.send('POST', '/ai/render', {
          photoKey,
          parentId: renderingId,
        }),
      gets: NOT_FOUND,
    },
  ],
  'POST /ai/plans': [
    {
      with: 'their project',
      call: (stranger, { projectId }, { fileKey }) =>
        stranger.send('POST', '/ai/plans', { projectId, fileKeys: [fileKey] }),
      gets: UNKNOWN_PROJECT,
    },
    {
      with: 'their file key',
      call: (stranger, { fileKey }, { projectId }) =>
        stranger.send('POST', '/ai/plans', { projectId, fileKeys: [fileKey] }),
      gets: NOT_FOUND,
    },
  ],
  'POST /ai/describe': [
    {
      with: 'their package',
      call: (stranger, { packageId }) =>
        stranger.send('POST', '/ai/describe', { packageId }),
      gets: NOT_FOUND,
    },
  ],
  'POST /exports': [
    {
      with: 'their project',
      call: (stranger, { projectId }) =>
        stranger.send('POST', '/exports', { projectId, format: 'pdf' }),
      gets: UNKNOWN_PROJECT,
    },
  ],
};
