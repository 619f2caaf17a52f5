import type { TreeRow } from '../domain/tree';

/** The classes that make a zone's rows, which the list draws one by one, look like one card. */
export function rowFrame({ node, isLastOfZone }: TreeRow): string {
  const surface =
    node.type === 'zone' ? 'rounded-t-2xl border-t bg-muted' : 'bg-card';
  return `border-x border-b border-border ${surface} ${isLastOfZone ? 'mb-3 rounded-b-2xl' : ''}`;
}
