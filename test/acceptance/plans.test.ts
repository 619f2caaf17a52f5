import { screen } from '@testing-library/react-native';
import { autoBindSteps, loadFeature } from 'jest-cucumber';
import {
  eventually,
  openPlans,
  readSamplePlan,
} from '../../src/features/plans/tests/support';
import { tap } from '../support/app';
import type { Caller } from '../support/Caller';

let account: Caller;

autoBindSteps(
  [loadFeature('test/acceptance/plans.feature')],
  [
    ({ given, when, then }) => {
      given('the structure is proposed from a plan', async () => {
        const opened = await openPlans();
        account = opened.account;
        await readSamplePlan(opened.phone);
        await screen.findByText('1 file · 5 zones · 22 packages');
      });

      when('I delete one package', async () => {
        await tap('Options for Kitchen fitting');
        await tap('Delete');
        await screen.findByText('1 file · 5 zones · 21 packages');
      });
      when('I tap Approve', () => tap('Approve'));

      then(
        'descriptions are generated only for the remaining packages',
        async () => {
          await screen.findByText(
            'Living room · package 1 of 21',
            {},
            { timeout: 120_000 },
          );
          expect(screen.getByRole('heading', { name: 'Scope' })).toBeVisible();
          await eventually(account, ({ packages }) => {
            const described = packages
              .filter(each => each.description)
              .map(each => each.name);
            expect(described).toHaveLength(21);
            expect(described).not.toContain('Kitchen fitting');
          });
        },
      );
      then('each has items with a quantity and unit', async () => {
        expect(
          screen.getByRole('button', { name: /carpet/ }),
        ).toHaveTextContent(/22m²$/);
        await eventually(account, ({ packages, lines }) => {
          const measured = lines.filter(line => line.quantity > 0 && line.unit);
          expect(new Set(measured.map(line => line.packageId))).toEqual(
            new Set(packages.map(each => each.id)),
          );
        });
      });
    },
  ],
);
