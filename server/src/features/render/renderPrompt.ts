import { changesOf, type Rendering } from '@aplomb/core';
import { quoteForPrompt } from '../../shared/ai/quoteForPrompt';

const RULES =
  'Show this same room after renovation, as a realistic photograph. ' +
  'Keep the viewpoint, framing and geometry exactly: do not move, add or remove any wall, window, door or opening. ' +
  'Change only finishes, fittings and furniture, and only as asked. Add no text and no people.';

const DEFAULT_WISH = 'Give it fresh, light, contemporary finishes.';

export function renderPrompt(rendering: Rendering): string {
  const wishes = changesOf(rendering).map(({ prompt }) =>
    quoteForPrompt(prompt),
  );
  if (wishes.length === 0) {
    return `${RULES}\n${DEFAULT_WISH}`;
  }
  return `${RULES}\nThe result has all of the owner's wishes, quoted below. Where two conflict, the later one wins.\n${wishes.join('\n')}`;
}
