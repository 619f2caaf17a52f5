import fc from 'fast-check';
import { HOUR, MINUTE, YEAR } from '../scene';

const CLOCK_ERRORS = [
  0,
  -YEAR,
  -HOUR,
  -2 * MINUTE,
  2 * MINUTE,
  6 * MINUTE,
  YEAR,
];

/** How often each action comes up. */
const WEIGHTS = {
  addProject: 1,
  renameProject: 4,
  deleteProject: 2,
  undoDeletion: 1,
  endUndoWindow: 2,
  addLine: 2,
  editLine: 14,
  deleteLine: 2,
  sync: 10,
  answerCall: 18,
  deliverRequest: 5,
  loseReply: 4,
  timeOut: 3,
  repeatRequest: 4,
  restart: 2,
  crash: 3,
  switchClock: 2,
  purge: 1,
  waitMinutes: 3,
  waitHours: 1,
};
export type Action = keyof typeof WEIGHTS;

export interface Step {
  action: Action;
  phone: number;
  /** Chooses the record or the call to act on. */
  choice: number;
}

export interface Schedule {
  clockErrors: number[];
  steps: Step[];
}

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([action, weight]) => ({
      arbitrary: fc.constant(action as Action),
      weight,
    })),
  ),
  phone: fc.nat(2),
  choice: fc.nat(59),
});

export const schedules: fc.Arbitrary<Schedule> = fc.noBias(
  fc.record({
    clockErrors: fc.array(fc.constantFrom(...CLOCK_ERRORS), {
      minLength: 3,
      maxLength: 3,
    }),
    steps: fc.array(step, { maxLength: 160, size: 'max' }),
  }),
);

export function choose<Item>(items: Item[], choice: number): Item | undefined {
  return items[choice % items.length];
}
