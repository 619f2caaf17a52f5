import { once } from 'node:events';
import { request } from 'node:http';
import { expect, it } from 'vitest';
import { aNote, codesOf, lineFor, setUpAssistant } from './setUpAssistant';

const { server, startChat, modelNotes, modelAnswersInTurn } = setUpAssistant();

const SAUNA = {
  label: 'Sauna',
  description: 'Two seats.',
  quantity: 1,
  unit: 'unit',
  low: 3000,
  mid: 5000,
  high: 9000,
};

async function askForSauna(prices: object) {
  modelAnswersInTurn(
    { rooms: [aNote('basement', null, 'sauna')] },
    { code: 'other-work' },
    prices,
  );
  const chat = await startChat();
  return chat.say('A sauna in the basement');
}

it('uses a quantity that the user wrote', async () => {
  modelNotes(aNote('whole home', null, '7 windows'));
  const chat = await startChat();

  const reply = await chat.say('Replace seven windows');

  expect(lineFor('pvc-window', reply)).toMatchObject({
    quantity: 7,
    working: { basis: 'read' },
  });
});

it('ignores a quantity that the model made up', async () => {
  modelNotes(aNote('bedroom', 12, '40 m2 of carpet'));
  const chat = await startChat();

  const reply = await chat.say('Carpet in the 12 m² bedroom');

  expect(lineFor('carpet', reply)?.quantity).toBe(12);
});

it('does not take the floor area for the area of the walls', async () => {
  modelNotes(aNote('bedroom', 12, 'paint the walls 12 m2'));
  const chat = await startChat();

  const reply = await chat.say('Paint the walls of the 12 m² bedroom');

  expect(lineFor('paint-walls', reply)?.working?.basis).toBe('calculated');
});

it.each([
  ['that the model made up', 'Carpet in the bedroom'],
  ["that is another room's", 'The flat is 60 m². Carpet in the bedroom'],
])('asks for the size rather than use one %s', async (_, message) => {
  modelNotes(aNote('bedroom', 60, 'carpet'));
  const chat = await startChat();

  expect((await chat.say(message)).text).toContain('what is the floor area');
});

it('drops an invalid item, counts it, and keeps the others', async () => {
  modelNotes(aNote('whole home', null, { quantity: -1 }, 'smoke alarm'));
  const chat = await startChat();

  expect(await chat.say('A smoke alarm')).toMatchObject({
    proposedItems: [{ serviceCode: 'smoke-alarm' }],
    unreadableCount: 1,
  });
});

it('lets the model choose when the words could mean several services', async () => {
  modelAnswersInTurn(
    { rooms: [aNote('whole home', null, 'find where the leak comes from')] },
    { code: 'leak-detection' },
  );
  const chat = await startChat();

  const reply = await chat.say('Find where the leak comes from');

  expect(codesOf(reply)).toEqual(['leak-detection']);
});

it('counts a code from outside the shortlist as unreadable', async () => {
  modelAnswersInTurn(
    { rooms: [aNote('whole home', null, 'find where the leak comes from')] },
    { code: 'swimming-pool' },
  );
  const chat = await startChat();

  const reply = await chat.say('Find where the leak comes from');

  expect(reply).toMatchObject({ proposedItems: [], unreadableCount: 1 });
});

it("says that the prices of unlisted work are the model's", async () => {
  const reply = await askForSauna(SAUNA);

  expect(reply.proposedItems).toMatchObject([
    { label: 'Sauna', unitPriceMid: 5000, priceOrigin: { kind: 'ai' } },
  ]);
});

it('keeps prices that are out of order as they are', async () => {
  const reply = await askForSauna({ ...SAUNA, low: 6000 });

  expect(reply.proposedItems).toMatchObject([
    { unitPriceLow: 6000, unitPriceMid: 5000 },
  ]);
});

it('drops unlisted work that has no valid quantity', async () => {
  const reply = await askForSauna({ ...SAUNA, quantity: 0 });

  expect(reply).toMatchObject({ proposedItems: [], unreadableCount: 1 });
});

it("passes on the model's advice", async () => {
  modelAnswersInTurn({ rooms: [] }, { advice: 'Vinyl stands water better.' });
  const chat = await startChat();

  expect((await chat.say('Vinyl or laminate?')).text).toBe(
    'Vinyl stands water better.',
  );
});

it('withholds advice that quotes a price', async () => {
  modelAnswersInTurn({ rooms: [] }, { advice: 'Vinyl costs €12 a metre.' });
  const chat = await startChat();

  expect((await chat.say('Vinyl or laminate?')).text).not.toContain('€');
});

it('starts the prompts of different projects alike, for the cache', async () => {
  modelNotes();
  await (await startChat({ name: 'Barn' }, 'en')).say('Hello');
  await (await startChat({ name: 'Grange' }, 'fr')).say('Bonjour');

  const [first, second] = server.ai.tasks.map(task =>
    task.messages.slice(0, -1),
  );

  expect(first).toEqual(second);
});

it('fails on an answer of the wrong shape', async () => {
  modelAnswersInTurn({ text: 'Hello' });
  const chat = await startChat();

  await expect(chat.say('Hello')).rejects.toThrow('ai_failed');
});

it('cancels the model when the phone gives up', async () => {
  const { caller, project } = await startChat();
  const call = request(`${caller.url}/ai/chat`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${caller.token}`,
      'content-type': 'application/json',
    },
  });
  server.ai.onTask = () => new Promise(() => call.destroy());
  const messages = [{ role: 'user', text: 'Hello' }];

  await once(
    call.end(JSON.stringify({ projectId: project.id, messages })),
    'error',
  );

  await expect.poll(() => server.ai.tasks[0]?.signal.aborted).toBe(true);
});

it('asks nothing about a room that the user never named', async () => {
  modelNotes(aNote('whole home', null));
  const chat = await startChat();

  expect((await chat.say('Thanks!')).text).not.toContain('?');
});

it('takes 1 m² of unlisted work for a lump sum', async () => {
  const reply = await askForSauna({ ...SAUNA, unit: 'm2' });

  expect(reply.proposedItems).toMatchObject([{ unit: 'lump' }]);
});

it("uses the book when the model's own label is one of its names", async () => {
  const reply = await askForSauna({ ...SAUNA, label: 'Shower cubicle' });

  expect(lineFor('shower-cubicle', reply)?.priceOrigin?.kind).toBe('book');
});
