import type { WorkAnswer } from '../../../server/src/features/plans/structure/askForWork';
import type { AiTask } from '../../../server/src/shared/ai/AiClient';

function promptLine(task: AiTask, caption: string): string {
  const lines = task.messages.at(-1)?.text.split('\n');
  return lines?.find(line => line.startsWith(`${caption}: `)) ?? '';
}

/** Renovates every room that was read, or guts them if the note says so. */
export function answerPlans(task: AiTask): WorkAnswer {
  const isGutted = /\bgut|tout refaire/i.test(promptLine(task, 'Note'));
  return { zones: [], otherRooms: isGutted ? 'gut' : 'renovate' };
}

/** Keeps the usual services. The word "invalid" in the note adds an item that cannot be read. */
export function answerDescribe(task: AiTask): unknown {
  const hasInvalidItem = /invalid/i.test(promptLine(task, 'Note'));
  return {
    add: [],
    remove: [],
    otherItems: hasInvalidItem
      ? [{ label: 'Unreadable item', quantity: -1, unit: 'm2' }]
      : [],
  };
}
