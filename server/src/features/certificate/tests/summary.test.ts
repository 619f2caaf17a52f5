import { once } from 'node:events';
import { expect, it } from 'vitest';
import { ScriptedAi } from '../../../../../test/support/server/ScriptedAi';
import { OptionalModel } from '../../../shared/ai/OptionalModel';
import { ApiError } from '../../../shared/http/ApiError';
import { askForSummary } from '../model/askForSummary';

const FACTS = {
  label: 'E',
  kwhPerM2Year: 287,
  heatLoss: [{ element: 'walls', percent: 31 }],
  recommendations: ['Insulate the walls'],
};

function summaryFrom(onTask, msLeft = 5_000) {
  const ai = Object.assign(new ScriptedAi(), { onTask });
  const model = new OptionalModel(
    { ai, log: { warn: () => {} } },
    new AbortController().signal,
    Date.now() + msLeft,
  );
  return askForSummary(model, FACTS, 'en');
}

it.each([
  'A home rated E uses a lot: 287 kWh per m². The walls lose 31%.',
  'C’est un logement classé E, qui émet du CO2. 31 % part par les murs.',
])('takes "%s"', async summary => {
  expect(await summaryFrom(() => ({ summary }))).toBe(summary);
});

it.each([
  'Insulating the walls costs about €8,000.',
  'You could save 287 € a year.',
  'The walls lose 45% of the heat.',
  'Insulation will cut your bill by half.',
  'This home is rated D.',
  'The works would take it to class A.',
])('refuses "%s"', async summary => {
  expect(await summaryFrom(() => ({ summary }))).toBeUndefined();
});

it('stops waiting for a model at the deadline', async () => {
  const neverAnswers = async ({ signal }) => {
    await once(signal, 'abort');
    throw new ApiError('ai_timeout', 'Too slow.');
  };

  expect(await summaryFrom(neverAnswers, 20)).toBeUndefined();
});
