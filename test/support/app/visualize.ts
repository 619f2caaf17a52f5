import { readFileSync } from 'node:fs';
import { screen } from '@testing-library/react-native';
import { aProject } from '../builders';
import { fill, tap } from './actions';
import { anAccount, launchSignedIn } from './launch';

export async function openVisualizeWithPhoto() {
  const phone = await launchSignedIn(
    await anAccount([aProject({ name: 'Flat' })]),
  );
  await tap('Flat');
  await tap('Visualize');
  phone.photos.willPick(readFileSync('dev/samples/room-living.jpg'));
  await tap('Add a photo');
  await tap('Choose from the gallery');
  return phone;
}

export async function requestRender(words: string) {
  await fill('What to change', words);
  await tap('Render');
  await screen.findByRole('button', {
    name: new RegExp(words),
    selected: true,
  });
}

export function findSlider() {
  return screen.findByRole('adjustable', { name: 'Before and after' });
}
