import {
  CLOCK_TOLERANCE_MS,
  isTombstone,
  parentProjectId,
  type LineItem,
  type Project,
  type SyncedRecord,
} from '@aplomb/core';

export interface Edit {
  /** The version that the edit made. */
  record: Project | LineItem;
  /** The true time. */
  madeAt: number;
  /** How far from the true time its phone can be excused for dating it. */
  doubtMs: number;
}

/** A phone learns the server's time to within the time that a call takes. */
const CALL_MS = 20_000;

/** The edits that led to a version, such as `/3/8/deleted`. */
export function historyOf(record: Project | LineItem) {
  const text = record.type === 'project' ? record.city : record.description;
  return record.deletedAt ? `${text}deleted` : text;
}

function buildsOn(record: Project | LineItem, earlier: Project | LineItem) {
  return historyOf(record).startsWith(historyOf(earlier));
}

function mayHaveMade({ record }: Edit, final: SyncedRecord) {
  if (record.id !== final.id) {
    return false;
  }
  return final.deletedAt
    ? record.deletedAt !== undefined
    : historyOf(record) === historyOf(final);
}

function hadLaterStamp({ record, madeAt }: Edit, final: SyncedRecord) {
  const isAcceptable =
    Date.parse(record.updatedAt) <= madeAt + CLOCK_TOLERANCE_MS;
  return isAcceptable && record.updatedAt > final.updatedAt;
}

function wasMadeLater(edit: Edit, rival: Edit) {
  const margin = CLOCK_TOLERANCE_MS + CALL_MS + edit.doubtMs + rival.doubtMs;
  return edit.madeAt > rival.madeAt + margin;
}

/** The edits that are missing from the end state although nothing later replaced or deleted them. */
export function lostEdits(edits: Edit[], records: SyncedRecord[]) {
  const byId = new Map(records.map(record => [record.id, record]));

  return edits.filter(edit => {
    const { record } = edit;
    const project = byId.get(parentProjectId(record) ?? record.id);
    if (project && isTombstone(project)) {
      return !edits.some(other => mayHaveMade(other, project));
    }
    const final = byId.get(record.id);
    if (!final) {
      return true;
    }
    const sources = edits.filter(other => mayHaveMade(other, final));
    if (buildsOn(final, record)) {
      return sources.length === 0;
    }
    return (
      buildsOn(record, final) ||
      hadLaterStamp(edit, final) ||
      sources.every(source => wasMadeLater(edit, source))
    );
  });
}
