import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useScreenFit } from '../hooks/useScreenFit';

function fitOf(width, height, fontScale) {
  Dimensions.set({ window: { width, height, fontScale, scale: 2 } });
  return renderHook(useScreenFit).result.current;
}

it('finds room on a usual phone', () => {
  expect(fitOf(390, 844, 1)).toEqual({ isNarrow: false, isShort: false });
});

it('finds a small phone short', () => {
  expect(fitOf(320, 568, 1)).toEqual({ isNarrow: false, isShort: true });
});

it('counts enlarged text as a smaller screen', () => {
  expect(fitOf(390, 844, 1.5)).toEqual({ isNarrow: true, isShort: true });
});
