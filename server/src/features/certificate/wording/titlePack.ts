import { groupBy, type Language, type WorksPack } from '@aplomb/core';
import type { PrintedPack } from '../Findings';
import { findWorkKinds } from './workKinds';

/** Names each work plainly. Rows that name one work, like a heat pump under both heating and hot water, become one. */
export function titlePack(pack: PrintedPack, language: Language): WorksPack {
  const kinds = findWorkKinds(pack.works.map(work => work.printed));
  const titled = pack.works.map((work, index) => ({
    ...work,
    title: kinds[index]?.[language] ?? work.printed.replace(/\.$/, ''),
  }));
  const byTitle = groupBy(titled, work => work.title);
  const works = [...byTitle].map(([title, rows]) => ({
    title,
    printed: [...new Set(rows.map(row => row.printed))].join(' '),
    isForCoOwnership: rows.every(row => row.isForCoOwnership),
  }));
  return { ...pack, works };
}
