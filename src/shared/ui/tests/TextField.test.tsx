import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { TextField } from '../components/TextField';

it('gives a screen reader its hint', () => {
  render(<TextField label="Floor" hint="0 is the ground floor." />);

  expect(screen.getByHintText('0 is the ground floor.')).toBe(
    screen.getByLabelText('Floor'),
  );
});

it('gives a screen reader its error in place of its hint', () => {
  render(<TextField label="Floor" hint="A number." error="Fill this in." />);

  expect(screen.getByHintText('Fill this in.')).toBe(
    screen.getByLabelText('Floor'),
  );
});

it('announces an error as it appears', () => {
  render(<TextField label="Surface" error="Enter a number." />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    'Enter a number.',
  );
});
