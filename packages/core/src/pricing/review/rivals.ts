import type { Translated } from '../../vocabulary';
import { NEW_WINDOWS } from './rules/building';
import { FLOOR_COVERINGS } from './rules/finishes';
import { WORKTOPS } from './rules/fittings';

/** Services that are choices for one thing, so that no two can each be all of it. */
export interface Rivals {
  name: string;
  codes: string[];
  reason: Translated;
}

export const RIVALS: Rivals[] = [
  {
    name: 'floors',
    codes: FLOOR_COVERINGS,
    reason: {
      en: 'More than one covering is counted over the whole of the same floor.',
      fr: 'Plusieurs revêtements sont comptés sur la totalité du même sol.',
    },
  },
  {
    name: 'windows',
    codes: NEW_WINDOWS,
    reason: {
      en: 'The same windows are counted in more than one material.',
      fr: 'Les mêmes fenêtres sont comptées dans plusieurs matériaux.',
    },
  },
  {
    name: 'worktops',
    codes: WORKTOPS,
    reason: {
      en: 'More than one worktop is counted over the same units.',
      fr: 'Plusieurs plans de travail sont comptés sur les mêmes meubles.',
    },
  },
];
