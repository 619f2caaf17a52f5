import { screen, waitFor, within } from '@testing-library/react-native';
import { defineFeature, loadFeature } from 'jest-cucumber';
import { Image } from 'react-native';
import {
  findSlider,
  openVisualizeWithPhoto,
  requestRender,
} from '../support/app/visualize';

defineFeature(loadFeature('test/acceptance/visualize.feature'), scenario => {
  scenario('8. Visualize with a photo', ({ given, when, then, and }) => {
    let originalUri: string;

    given('Visualize with a photo', () => openVisualizeWithPhoto());
    when(/^I request a render, then refine "(.*)"$/, async refinement => {
      await requestRender('calm');
      await findSlider();
      originalUri = (await screen.findByLabelText('The original photo')).props
        .source.uri;
      await requestRender(refinement);
      await findSlider();
    });
    then('two versions exist', () => {
      expect(
        screen.getAllByText(/^\d · /).map(caption => caption.props.children),
      ).toEqual(['2 · oak flooring', '1 · calm']);
    });
    and('the slider compares before and after', async () => {
      const slider = within(await findSlider());
      const pictures = () =>
        slider
          .UNSAFE_queryAllByType(Image)
          .map(image => image.props.source.uri);
      await waitFor(() =>
        expect(pictures()).toEqual([
          expect.not.stringContaining(originalUri),
          originalUri,
        ]),
      );
    });
    and(/^"(.*)" is visible$/, disclaimer => {
      expect(screen.getByText(disclaimer)).toBeVisible();
    });
  });
});
