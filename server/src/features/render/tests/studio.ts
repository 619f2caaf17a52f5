import sharp from 'sharp';
import { vi } from 'vitest';
import type { Caller } from '../../../../../test/support/Caller';

export function aPicture(background: string, width = 300, height = 200) {
  return sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

/** A project with a room's photo, and ways to render it. */
export async function aRoomOf(owner: Caller) {
  const project = await owner.createProject();
  const photoKey = (await owner.upload(project.id, await aPicture('white')))
    .body.key;
  const request = (fields = {}) =>
    owner.send('POST', '/ai/render', { photoKey, prompt: 'calm', ...fields });
  const stored = async ({ id }) =>
    (await owner.pullAll()).find(record => record.id === id);

  return {
    owner,
    project,
    request,
    stored,
    render: async (fields = {}) => (await request(fields)).body,
    once: (rendering, status) =>
      vi.waitUntil(
        async () => {
          const current = await stored(rendering);
          return current.status === status && current;
        },
        { timeout: 40_000 },
      ),
  };
}
