const CLAUSE_ENDS = /[;\n]|[.,](?!\d| ?ft)| (?:and|et|instead of|au lieu) /i;

/** A note in pieces that each speak of one room or one job. */
export function noteClauses(note = ''): string[] {
  return note.split(CLAUSE_ENDS).filter(clause => clause.trim() !== '');
}
