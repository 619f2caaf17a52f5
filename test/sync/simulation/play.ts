import { setImmediate as letPhonesReact } from 'node:timers/promises';
import { vi } from 'vitest';
import { hasErrorCode } from '../../../src/shared/application/AppError';
import { HOUR, MINUTE, syncInTurn } from '../scene';
import { SyncPhone } from '../SyncPhone';
import type { Edit } from './lostEdits';
import { Network } from './Network';
import type { Account } from './openAccount';
import type { Action, Schedule } from './schedule';
import { User } from './User';

const START = Date.parse('2026-06-01T08:00:00Z');

const INTERRUPTIONS = [
  'unreachable',
  'unauthorized',
  'storage_failed',
] as const;

/** A dropped call, a restart or a crash ends a sync. Anything else is a fault, and fails the run. */
function ignoreInterruption(error: unknown) {
  if (!INTERRUPTIONS.some(code => hasErrorCode(error, code))) {
    throw error;
  }
}

/** The phone makes one more write while it handles a reply, and dies before any other. */
async function crashDuring(phone: SyncPhone, answer: () => Promise<void>) {
  const { disk } = phone;
  const write = disk.setMany.bind(disk);
  disk.setMany = async values => {
    await write(values);
    disk.isFull = true;
  };
  await answer();
  await letPhonesReact();
  await phone.restart();
  Object.assign(disk, { setMany: write, isFull: false });
}

function actionsOf(
  user: User,
  network: Network,
  account: Account,
): Record<Action, (choice: number) => unknown> {
  function wait(durationMs: number) {
    network.dropEverything();
    vi.setSystemTime(Date.now() + durationMs);
  }
  return {
    addProject: () => user.addProject(),
    renameProject: choice => user.renameProject(choice),
    deleteProject: choice => user.deleteProject(choice),
    undoDeletion: choice => user.undoDeletion(choice),
    endUndoWindow: () => user.endUndoWindow(),
    addLine: choice => user.addLine(choice),
    editLine: choice => user.editLine(choice),
    deleteLine: choice => user.deleteLine(choice),
    sync: () => {
      user.sync().catch(ignoreInterruption);
    },
    answerCall: choice => network.answerCall(choice),
    deliverRequest: choice => network.deliverRequest(choice),
    loseReply: choice => network.loseReply(choice),
    timeOut: choice => network.timeOut(choice),
    repeatRequest: choice => network.repeatRequest(choice),
    restart: () => user.phone.restart(),
    crash: choice => crashDuring(user.phone, () => network.answerCall(choice)),
    switchClock: () => user.switchClock(),
    purge: () => account.purgeDeletedProjects(),
    waitMinutes: () => wait(2 * MINUTE),
    waitHours: () => wait(3 * HOUR),
  };
}

/** Plays a schedule on three phones, then mends the network and lets them sync. */
export async function play({ clockErrors, steps }: Schedule, account: Account) {
  vi.setSystemTime(START);
  const network = new Network(account);
  const edits: Edit[] = [];
  const users = clockErrors.map(
    error => new User(new SyncPhone(network.remote), error, edits),
  );
  const phones = users.map(user => user.phone);

  // Two phones share a line from the start, so that edits collide. The third has never synced.
  await users[0].addProject();
  await users[0].addLine(0);
  await syncInTurn(phones[0], phones[1]);

  users.forEach(user => user.switchClock());
  network.isReliable = false;
  for (const { action, phone, choice } of steps) {
    await actionsOf(users[phone], network, account)[action](choice);
    await letPhonesReact();
    // Time often stands still, so that stamps tie.
    vi.setSystemTime(Date.now() + (choice % 3 === 0 ? 100 : 0));
  }

  network.isReliable = true;
  network.dropEverything();
  for (const user of users) {
    await user.endUndoWindow();
  }
  await syncInTurn(...phones, ...phones);
  return { phones, edits };
}
