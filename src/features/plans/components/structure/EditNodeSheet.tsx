import type { ReactElement } from 'react';
import type { TreeRow } from '../../domain/tree';
import { PackageSheet } from './PackageSheet';
import { ZoneSheet } from './ZoneSheet';

export function EditNodeSheet({
  row: { node, zone },
  onClose,
}: {
  row: TreeRow;
  onClose: () => void;
}): ReactElement {
  return node.type === 'zone' ? (
    <ZoneSheet zone={node} onClose={onClose} />
  ) : (
    <PackageSheet zone={zone} workPackage={node} onClose={onClose} />
  );
}
