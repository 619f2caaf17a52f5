import { groupBy, type Language, type WorksPack } from '@aplomb/core';
import type { PrintedPack, PrintedWork } from '../Findings';
import { findWorkKind } from './workKinds';

function titleOf({ printed, title }: PrintedWork, language: Language): string {
  return (
    findWorkKind(printed)?.[language] ?? title ?? printed.replace(/\.$/, '')
  );
}

/** Names each work plainly. Rows that name one work, like a heat pump under both heating and hot water, become one. */
export function titlePack(pack: PrintedPack, language: Language): WorksPack {
  const byTitle = groupBy(pack.works, work => titleOf(work, language));
  const works = [...byTitle].map(([title, rows]) => ({
    title,
    printed: [...new Set(rows.map(row => row.printed))].join(' '),
    isForCoOwnership: rows.every(row => row.isForCoOwnership),
  }));
  return { ...pack, works };
}
