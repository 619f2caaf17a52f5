import { act, renderHook } from '@testing-library/react-native';
import { useHasLasted } from '../hooks/useHasLasted';

function watch() {
  return renderHook((isActive: boolean) => useHasLasted(isActive, 3_000), {
    initialProps: true,
  });
}

function wait(durationMs: number) {
  act(() => jest.advanceTimersByTime(durationMs));
}

beforeEach(() => {
  jest.useFakeTimers();
});
afterEach(() => {
  jest.useRealTimers();
});

describe('useHasLasted', () => {
  it('turns true once the delay is over', () => {
    const { result } = watch();

    wait(3_000);

    expect(result.current).toBe(true);
  });

  it('does not add short spells together', () => {
    const { result, rerender } = watch();
    wait(2_000);

    rerender(false);
    rerender(true);
    wait(2_000);

    expect(result.current).toBe(false);
  });
});
