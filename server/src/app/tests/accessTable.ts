import { aLine } from '../../../../test/support/builders';
import { AI_AND_EXPORT_ROUTES } from './aiAndExportRoutes';
import { NOT_FOUND, UNKNOWN_PROJECT, type Attempt } from './Attempt';
import { PDF } from './holdings';

export const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/reset',
  'POST /auth/reset/confirm',
];

/** Every other route, with each way in which a call to it can name what another user owns. */
export const PRIVATE_ROUTES: Record<string, Attempt[]> = {
  'POST /auth/signout': [],
  'GET /prices': [],
  'GET /account': [],
  'PATCH /account': [
    {
      with: 'their user id',
      call: (stranger, { userId }) =>
        stranger.send('PATCH', '/account', { id: userId, company: 'Other' }),
      gets: { status: 200 },
    },
  ],
  'DELETE /account': [
    {
      with: 'their user id',
      call: (stranger, { userId }) =>
        stranger.send('DELETE', '/account', { id: userId }),
      gets: { status: 204 },
    },
  ],
  'POST /support': [],
  'GET /records': [
    {
      with: 'their cursor',
      call: (stranger, { cursor }) =>
        stranger.send('GET', `/records?since=${cursor}`),
      gets: { status: 409 },
    },
  ],
  'PUT /records/:id': [
    {
      with: 'their project’s id and owner',
      call: (stranger, { project, userId }) =>
        stranger.send('PUT', `/records/${project.id}`, {
          ...project,
          name: 'Other',
          ownerId: userId,
        }),
      gets: { body: { record: { name: 'Other' } } },
    },
    {
      with: 'their project as parent',
      call: (stranger, { line }) =>
        stranger.send('PUT', `/records/${line.id}`, line),
      gets: UNKNOWN_PROJECT,
    },
  ],
  'PUT /records': [
    {
      with: 'a deletion of their project',
      call: (stranger, { project }) => {
        const now = new Date().toISOString();
        return stranger.push({
          ...project,
          name: 'Other',
          updatedAt: now,
          deletedAt: now,
        });
      },
      gets: [{ record: { name: 'Other' } }],
    },
    {
      with: 'their project as parent',
      call: (stranger, { projectId }) => stranger.push(aLine({ projectId })),
      gets: [{ error: UNKNOWN_PROJECT.body }],
    },
    {
      with: 'their package as parent',
      call: (stranger, { packageId }, { projectId }) =>
        stranger.push(aLine({ projectId, packageId })),
      gets: [{ record: { type: 'lineItem' } }],
    },
  ],
  'POST /files': [
    {
      with: 'their project',
      call: (stranger, { projectId }) => stranger.upload(projectId, PDF),
      gets: UNKNOWN_PROJECT,
    },
    {
      with: 'their file key',
      call: (stranger, { fileKey }, { projectId }) =>
        stranger.upload(projectId, PDF, fileKey),
      gets: { status: 200 },
    },
  ],
  'GET /files/:key': [
    {
      with: 'their file key',
      call: (stranger, { fileKey }) =>
        stranger.send('GET', `/files/${fileKey}`),
      gets: NOT_FOUND,
    },
    {
      with: 'their file key, claimed as a cover photo',
      call: async (stranger, { fileKey }) => {
        await stranger.createProject({ coverPhotoKey: fileKey });
        return stranger.send('GET', `/files/${fileKey}`);
      },
      gets: NOT_FOUND,
    },
  ],
  'DELETE /files/:key': [
    {
      with: 'their file key',
      call: (stranger, { fileKey }) =>
        stranger.send('DELETE', `/files/${fileKey}`),
      gets: { status: 204 },
    },
  ],
  ...AI_AND_EXPORT_ROUTES,
};
