import { useEffect, useState } from 'react';

/** True once the condition has held for the whole delay, and false as soon as it ends. */
export function useHasLasted(isActive: boolean, delayMs: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);

  useEffect(() => {
    if (!isActive) {
      return undefined;
    }
    const timer = setTimeout(() => setHasLasted(true), delayMs);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isActive, delayMs]);

  return isActive && hasLasted;
}
