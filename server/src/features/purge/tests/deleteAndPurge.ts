import { nextStamp, type Project } from '@aplomb/core';
import type { Caller } from '../../../../../test/support/Caller';
import type { ServerContext } from '../../../shared/ServerContext';
import { purgeProject } from '../purgeProject';

/** Pushes a project's deletion, and gives what its purge job will be told. */
export async function pushDeletion(
  owner: Caller,
  project: Project,
  stamp = nextStamp(Date.now()),
) {
  await owner.push({ ...project, updatedAt: stamp, deletedAt: stamp });
  return { ownerId: owner.user.id, projectId: project.id, stamp };
}

/** Does not wait for the 10 s. */
export async function deleteAndPurge(
  server: { context: ServerContext },
  owner: Caller,
  project: Project,
) {
  await purgeProject(server.context, await pushDeletion(owner, project));
}
