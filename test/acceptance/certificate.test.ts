import { readFileSync } from 'node:fs';
import { BYTES_PER_MB } from '@aplomb/core';
import { screen } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import { anAccount, launchSignedIn, tap, type TestPhone } from '../support/app';
import { aProject } from '../support/builders';
import type { Caller } from '../support/Caller';

let account: Caller;
let phone: TestPhone;

async function upload(bytes: Buffer) {
  phone.documents.willPick({ name: 'certificate.pdf', bytes });
  await tap('Choose a PDF');
}

autoBindSteps(
  [loadFeature('test/acceptance/certificate.feature')],
  [
    ({ given, when, then }) => {
      given('the Certificate screen', async () => {
        account = await anAccount([aProject({ name: 'House' })]);
        phone = await launchSignedIn(account);
        await tap('House');
        await tap('Energy certificate');
      });

      when('I upload a valid PDF', () =>
        upload(readFileSync('dev/samples/certificate.pdf')),
      );
      when(/^I upload a PDF of (\d+) MB$/, size =>
        upload(Buffer.alloc(size * BYTES_PER_MB, '%PDF-')),
      );

      then(
        'a label from A to G, a heat-loss list and a summary appear',
        async () => {
          expect(
            await screen.findByLabelText(/^Energy label E,/),
          ).toBeVisible();
          expect(screen.getAllByText(/^\d+%$/)).toHaveLength(6);
          expect(screen.getByText(/rated E/)).toBeVisible();
        },
      );
      then(/^"(.*)" opens the chat with the recommendations$/, async button => {
        await tap(button);
        expect(
          await screen.findByText(
            /its certificate recommends:.* - Insulate the walls/,
          ),
        ).toBeVisible();
      });
      then('it is rejected with a size message', async () => {
        expect(
          await screen.findByText(/too large: 25 MB\. The limit is 20 MB/),
        ).toBeVisible();
      });
      then('nothing is uploaded', async () => {
        expect(phone.disk.kept).toHaveLength(0);
        expect(await account.pullAll()).toMatchObject([{ type: 'project' }]);
      });
    },
  ],
);
