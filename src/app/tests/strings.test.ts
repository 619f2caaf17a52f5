import { screen } from '@testing-library/react-native';
import { launch, TestPhone } from '../../../test/support/app';
import { createI18n } from '../bootstrap/i18n';

function placeholdersIn(strings) {
  if (typeof strings === 'string') {
    return strings.match(/{{\w+/g)?.sort();
  }
  return Object.fromEntries(
    Object.entries(strings).map(([key, value]) => [key, placeholdersIn(value)]),
  );
}

it('has the same placeholders in French as in English', () => {
  const i18n = createI18n();

  expect(placeholdersIn(i18n.getDataByLanguage('fr'))).toEqual(
    placeholdersIn(i18n.getDataByLanguage('en')),
  );
});

it("shows a user's text as it is, even if it looks like a placeholder", () => {
  const name = '{{maxLines}} $t(common.save) <b> $&';

  expect(createI18n().t('projects.deleted', { name })).toBe(
    `“${name}” deleted`,
  );
});

it.each([
  ['fr-CA', 'Se connecter'],
  ['de-DE', 'Sign in'],
])('follows a phone set to %s', async (locale, button) => {
  launch(Object.assign(new TestPhone(), { locale }));

  expect(await screen.findByRole('button', { name: button })).toBeVisible();
});

it('keeps French punctuation on the line of its word', () => {
  const french = JSON.stringify(createI18n().getDataByLanguage('fr'));

  expect(french.match(/« .{10}|.{10} [:;?!»%]/g)).toBeNull();
});
