import { roundHalfUp } from '../../money';
import type { Unit } from '../../vocabulary';
import type { Term, TermName } from '../working';

// Figures are rounded as they become terms, so that the printed working multiplies out.

export function known(name: TermName, value: number, unit?: Unit): Term {
  return { name, value: roundHalfUp(value, 2), unit };
}

export function assumed(name: TermName, value: number, unit?: Unit): Term {
  return { name, value: roundHalfUp(value, 1), unit, isAssumed: true };
}

export function times(term: Term): Term {
  return { ...term, operator: 'times' };
}

export function plus(term: Term): Term {
  return { ...term, operator: 'plus' };
}

export function minus(term: Term): Term {
  return { ...term, operator: 'minus' };
}

export function withoutDeductions(terms: Term[]): Term[] {
  return terms.filter(term => term.operator !== 'minus');
}
