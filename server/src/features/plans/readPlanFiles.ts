import type { PlanReading, PlansReply } from '@aplomb/core';
import { ApiError } from '../../shared/http/ApiError';
import type { ServerContext } from '../../shared/ServerContext';
import { readFileBytes, type ProjectFile } from '../files';
import { mergeSheets, withDistinctNames, type PlanRoom } from './labels/rooms';
import type { PlanContents, PlanTask } from './readPlanFile';

export interface Plans {
  rooms: PlanRoom[];
  pictures: Uint8Array[];
}

type Outcome = PlanContents | ApiError;

const READ_PLAN_FILE = new URL('./readPlanFile.ts', import.meta.url);
const MOST_PICTURES = 4;
/** OCR checks the time between readings, so it is told to stop this much earlier. */
const SLOWEST_READING_MS = 10_000;

function keepRefusal(error: unknown): ApiError {
  if (error instanceof ApiError) {
    return error;
  }
  throw error;
}

function isRead(outcome: Outcome): outcome is PlanContents {
  return !(outcome instanceof ApiError);
}

function toReading(outcome: Outcome): PlanReading {
  if (!isRead(outcome)) {
    return { failure: outcome.code };
  }
  const { pages, unreadPages, rooms } = outcome;
  return { pages, unreadPages, roomCount: rooms.length };
}

/** One file that cannot be opened does not cost the user the others. */
export async function readPlanFiles(
  context: ServerContext,
  files: ProjectFile[],
  { signal, deadline }: { signal: AbortSignal; deadline: number },
): Promise<Plans & Pick<PlansReply, 'files'>> {
  const results = await Promise.all(
    files.map(async (file, index) => {
      const task: PlanTask = {
        bytes: await readFileBytes(context, file),
        isPdf: file.mimeType === 'application/pdf',
        pictureCount: Math.max(
          0,
          Math.ceil((MOST_PICTURES - index) / files.length),
        ),
        deadline: deadline - SLOWEST_READING_MS,
      };
      const outcome = await context.workers
        .run<PlanTask, PlanContents>(READ_PLAN_FILE, task, signal)
        .catch(keepRefusal);
      return { fileKey: file.key, outcome };
    }),
  );
  const outcomes = results.map(result => result.outcome);
  const contents = outcomes.filter(isRead);
  if (contents.length === 0) {
    throw outcomes[0];
  }
  const rooms = withDistinctNames(
    mergeSheets(contents.map(file => file.rooms)),
  );
  if (rooms.length === 0 && contents.some(file => file.unreadPages > 0)) {
    throw new ApiError(
      'timeout',
      'No room was found in 60 seconds. Send only the sheets with floor plans.',
    );
  }
  return {
    rooms,
    pictures: contents.flatMap(file => file.pictures),
    files: results.map(({ fileKey, outcome }) => ({
      fileKey,
      ...toReading(outcome),
    })),
  };
}
