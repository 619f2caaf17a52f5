import type { Language, WorkPackage } from '@aplomb/core';
import { Mutex } from 'async-mutex';
import {
  AppError,
  type AppErrorCode,
} from '../../../shared/application/AppError';
import type {
  RecordEditor,
  RecordRepository,
} from '../../../shared/application/ports/RecordRepository';
import type { Synchronizer } from '../../../shared/application/ports/Synchronizer';
import { withStatus } from '../domain/progress';
import { packagesOf, treeRows } from '../domain/tree';
import type { PlansGateway } from './PlansGateway';
import { saveDescription } from './saveDescription';

interface Turn {
  packageId: string;
  /** What the description is asked about. A reply is dropped if this has changed by the time that it comes. */
  subject: string;
}

/** These say nothing of one package, so they pause the run and leave it waiting. */
const INTERRUPTIONS: AppErrorCode[] = [
  'offline',
  'unreachable',
  'unauthorized',
  'rate_limited',
];

function subjectOf(
  editor: RecordEditor,
  { name, zoneId, writing }: WorkPackage,
): string {
  const zone = editor.find('zone', zoneId);
  return JSON.stringify([name, writing, zoneId, zone?.updatedAt]);
}

function nextTurn(editor: RecordEditor): Turn | undefined {
  const packages = packagesOf(
    treeRows(editor.list('zone'), editor.list('workPackage')),
  );
  const [next] = withStatus(packages, 'waiting');
  return next && { packageId: next.id, subject: subjectOf(editor, next) };
}

/** Describes the waiting packages one by one, from the top of the tree. */
export class WriteDescriptionsUseCase {
  private readonly oneRunAtATime = new Mutex();

  constructor(
    private readonly records: RecordRepository,
    private readonly synchronizer: Synchronizer,
    private readonly plans: PlansGateway,
  ) {}

  execute(projectId: string, language: Language): Promise<void> {
    return this.oneRunAtATime.runExclusive(async () => {
      let turn = await this.records.edit(projectId, nextTurn);
      while (turn) {
        await this.synchronizer.syncNow();
        await this.describe(projectId, turn, language);
        turn = await this.records.edit(projectId, nextTurn);
      }
    });
  }

  private async describe(
    projectId: string,
    { packageId, subject }: Turn,
    language: Language,
  ): Promise<void> {
    try {
      const reply = await this.plans.describe({ packageId, language });
      await this.records.edit(projectId, editor => {
        const workPackage = editor.find('workPackage', packageId);
        if (workPackage && subjectOf(editor, workPackage) === subject) {
          saveDescription(editor, workPackage, reply, language);
        }
      });
    } catch (error) {
      if (!(error instanceof AppError) || INTERRUPTIONS.includes(error.code)) {
        throw error;
      }
      await this.records.edit(projectId, editor =>
        editor.change('workPackage', packageId, {
          writing: 'failed',
          failure: error.code,
        }),
      );
    }
  }
}
