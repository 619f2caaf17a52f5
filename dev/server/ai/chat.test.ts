import { beforeEach, expect, it } from 'vitest';
import { Chat } from '../../../server/src/features/assistant/tests/Chat';
import { setUpServer } from '../../../test/support/server/setUpServer';
import { answerChat } from './chat';

const server = setUpServer();

beforeEach(() => {
  server.ai.onTask = answerChat;
});

async function aChat() {
  const caller = await server.signUp();
  return new Chat(caller, await caller.createProject());
}

it('leads from two questions to a whole bathroom', async () => {
  const chat = await aChat();

  await chat.say(
    'Redo my 5 m² bathroom with a walk-in shower, third floor, no lift',
  );
  await chat.say('Same layout');
  const { proposedItems } = await chat.say('No toilet');

  expect(proposedItems.map(line => line.serviceCode)).toEqual(
    expect.arrayContaining(['strip-bathroom', 'wall-tiling', 'walk-in-shower']),
  );
});

it.each([
  ['Repaint the living room, 20 m²', 'paint-walls'],
  ['New floor in the bedroom, 12 m²', 'laminate-floor'],
  ['new roof on my 90 m² bungalow', 'reroof'],
  ['Bedroom, 12 m²\n- Sage green wall paint', 'paint-walls'],
  ['Changer le sol de la chambre de 12 m²', 'laminate-floor'],
  ['Isolation des combles, maison de 90 m²', 'loft-insulation'],
])('answers "%s" with %s', async (message, code) => {
  const chat = await aChat();

  const { proposedItems } = await chat.say(message);

  expect(proposedItems.map(line => line.serviceCode)).toContain(code);
});

it('gives one valid and one invalid item for "test invalid"', async () => {
  const chat = await aChat();

  expect(await chat.say('test invalid')).toMatchObject({
    proposedItems: [{ serviceCode: 'smoke-alarm' }],
    unreadableCount: 1,
  });
});

it('waits until the caller gives up for "test timeout"', async () => {
  server.ai.onTask = task =>
    answerChat({ ...task, signal: AbortSignal.timeout(10) });
  const chat = await aChat();

  await expect(chat.say('test timeout')).rejects.toThrow('ai_timeout');
});

it('keeps a stated count', async () => {
  const chat = await aChat();

  const { proposedItems } = await chat.say(
    'I want to replace 6 windows and insulate the loft, house is 120 m2',
  );

  expect(proposedItems).toContainEqual(
    expect.objectContaining({ serviceCode: 'pvc-window', quantity: 6 }),
  );
});
