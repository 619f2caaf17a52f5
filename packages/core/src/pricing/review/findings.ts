import type { Priced } from '../../estimate';
import type { LineDraft } from '../../records';
import type { Room, Translated } from '../../vocabulary';

interface Finding {
  /** The same from one review to the next, so that it can be dismissed. */
  key: string;
  reason: Translated;
}

export interface Suggestion extends Finding {
  kind: 'forgotten' | 'minimumCharge';
  line: Priced<LineDraft>;
  /** Absent when the line serves the whole project. */
  room?: Room;
  /** The room's zone, once it has one. Two zones may share a name. */
  zoneId?: string;
}

export interface DoubledWork extends Finding {
  lineIds: string[];
}

export interface EstimateReview {
  suggestions: Suggestion[];
  doubles: DoubledWork[];
  unpricedLineIds: string[];
}
