import { expect, it } from 'vitest';
import { aNote, codesOf, lineFor, setUpAssistant } from './setUpAssistant';

const { startChat, modelNotes } = setUpAssistant();

it('takes a sink beside a shower for a bathroom basin', async () => {
  modelNotes(aNote('whole home', null, 'new shower', 'new sink'));
  const chat = await startChat();

  const reply = await chat.say('A new shower and a new sink');

  expect(lineFor('basin', reply)?.room?.name).toBe('Bathroom');
});

it('takes a door in the garage for a garage door', async () => {
  modelNotes(aNote('garage', null, 'new door'));
  const chat = await startChat();

  expect(codesOf(await chat.say('Garage: a new door'))).toContain(
    'garage-door',
  );
});

it('insulates from outside though the model left that out', async () => {
  modelNotes(aNote('whole home', null, 'insulate the walls'));
  const chat = await startChat({ surfaceM2: 90 });

  const reply = await chat.say('Insulate the walls from outside');

  expect(codesOf(reply)).toContain('external-wall-insulation');
});

it('prices nothing for a wish that only describes the site', async () => {
  modelNotes(aNote('whole home', null, '4eme sans ascenseur'));
  const chat = await startChat();

  const reply = await chat.say('4eme sans ascenseur');

  expect(reply).toMatchObject({ proposedItems: [], unreadableCount: 0 });
});
