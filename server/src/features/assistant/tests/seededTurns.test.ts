import { expect, it } from 'vitest';
import { aNote, codesOf, setUpAssistant } from './setUpAssistant';

const { startChat, modelNotes } = setUpAssistant();

it("marks every line that comes of a certificate's advice", async () => {
  modelNotes(aNote('whole home', 90, 'pompe à chaleur'));
  const chat = await startChat();

  const reply = await chat.say(
    'Logement de 90 m² : pompe à chaleur',
    'certificate',
  );

  expect(new Set(reply.proposedItems.map(line => line.source))).toEqual(
    new Set(['certificate']),
  );
});

it('prices once a heat pump named for heating and for hot water', async () => {
  modelNotes(aNote('whole home', null, 'heat pump', 'heat pump water heater'));
  const chat = await startChat();

  const reply = await chat.say(
    'Chauffage : pompe à chaleur\nEau chaude : pompe à chaleur',
    'certificate',
  );

  expect(codesOf(reply).filter(code => code?.includes('heat-pump'))).toEqual([
    'air-water-heat-pump',
  ]);
});

it.each([
  ['Insulate the walls from outside', 'external-wall-insulation'],
  ['Install an air-to-air heat pump', 'air-air-heat-pump'],
  ['Isoler le plancher des combles', 'loft-insulation'],
  ['Refaire l’étanchéité des huisseries', 'draught-proofing'],
])('prices the advice "%s" with no model', async (advice, code) => {
  const chat = await startChat();

  const reply = await chat.say(`My home of 90 m²:\n- ${advice}`, 'certificate');

  expect(codesOf(reply)).toContain(code);
});

it("says that a rendering's furniture is left out", async () => {
  modelNotes(aNote('bedroom', 12, 'oak flooring', 'Japandi furniture'));
  const chat = await startChat();

  const reply = await chat.say(
    'Bedroom, 12 m²\n- Oak flooring\n- Japandi furniture',
  );

  expect(reply.text).toContain('not building work: Japandi furniture');
});

it('refuses a list of more than 60 works', async () => {
  const chat = await startChat();

  await expect(chat.say('- Work\n'.repeat(61), 'certificate')).rejects.toThrow(
    'too_many_wishes',
  );
});
