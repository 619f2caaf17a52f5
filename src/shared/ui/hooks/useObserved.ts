import { useSyncExternalStore } from 'react';
import type { Observed } from '../../application/ports/Observed';

/** Renders again when the selected part of the value changes. */
export function useObserved<Value, Part>(
  observed: Observed<Value>,
  select: (value: Value) => Part,
): Part {
  return useSyncExternalStore(observed.subscribe, () =>
    select(observed.getState()),
  );
}
