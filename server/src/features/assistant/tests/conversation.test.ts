import { expect, it } from 'vitest';
import { aLine } from '../../../../../test/support/builders';
import { aNote, codesOf, lineFor, setUpAssistant } from './setUpAssistant';

const { server, startChat, modelNotes, lastPrompt } = setUpAssistant();

it('asks for a size that the price depends on', async () => {
  modelNotes(aNote('bedroom', null, 'carpet'));
  const chat = await startChat();

  expect(await chat.say('Carpet in the bedroom')).toMatchObject({
    text: 'Bedroom: what is the floor area, roughly?',
    quickReplies: ['8 m²', '11 m²', '17 m²', 'Not sure'],
    proposedItems: [],
  });
});

it.each([
  '12,5',
  '12.5 m²',
  'about 5 by 2.5',
  'I think it is about 12.5 square metres',
])('takes "%s" as the size asked for', async answer => {
  modelNotes(aNote('bedroom', null, 'carpet'));
  const chat = await startChat();
  await chat.say('Carpet in the bedroom');

  expect(lineFor('carpet', await chat.say(answer))?.quantity).toBe(12.5);
});

it('does not take the size of another room as the answer', async () => {
  modelNotes(aNote('bedroom', null, 'carpet'));
  const chat = await startChat();
  await chat.say('Carpet in the bedroom');

  const reply = await chat.say('The kitchen is 20 m²');

  expect(lineFor('carpet', reply)?.working?.basis).toBe('assumed');
});

it('marks the size as assumed rather than ask twice', async () => {
  modelNotes(aNote('bedroom', null, 'carpet'));
  const chat = await startChat();
  await chat.say('Carpet in the bedroom');

  const reply = await chat.say('Not sure');

  expect(lineFor('carpet', reply)?.working?.basis).toBe('assumed');
});

it('does not ask for a size that changes no price', async () => {
  modelNotes(aNote('bathroom', null, 'towel rail'));
  const chat = await startChat();

  const reply = await chat.say('A towel rail in the bathroom');

  expect(codesOf(reply)).toEqual(['towel-rail']);
});

it('asks about a lift on an upper floor', async () => {
  modelNotes(aNote('bedroom', 12, 'carpet'));
  const chat = await startChat();

  const reply = await chat.say('Carpet in the 12 m² bedroom, 4th floor');

  expect(reply.text).toBe('Is there a lift?');
});

it('asks how far the work goes when only a room is named', async () => {
  modelNotes(aNote('kitchen', null));
  const chat = await startChat();

  const reply = await chat.say('The kitchen');

  expect(reply.quickReplies).toEqual(['Refresh', 'Renovate', 'Gut']);
});

it('adds the work that an answer calls for', async () => {
  modelNotes(aNote('bathroom', 5, 'redo the bathroom'));
  const chat = await startChat();
  await chat.say('Redo my 5 m² bathroom');
  await chat.say('New layout');

  const reply = await chat.say('Yes, wall-hung');

  expect(codesOf(reply)).toEqual(
    expect.arrayContaining(['waste-point', 'wall-hung-toilet']),
  );
});

it('answers a quick reply without asking the model again', async () => {
  modelNotes(aNote('bedroom', null, 'carpet'));
  const chat = await startChat();
  await chat.say('Carpet in the bedroom');

  await chat.say('11 m²');

  expect(server.ai.tasks).toHaveLength(1);
});

it.each(['accepted', 'rejected'] as const)(
  'does not propose again what was %s',
  async decision => {
    modelNotes(aNote('bedroom', 12, 'carpet'));
    const chat = await startChat();
    await chat.say('Carpet in the 12 m² bedroom');
    await chat.decide(decision);

    expect(await chat.say('Carpet in the bedroom')).toMatchObject({
      text: expect.stringContaining('already been through'),
      proposedItems: [],
    });
  },
);

it('does not propose a line that the estimate already has', async () => {
  modelNotes(aNote('whole home', null, 'smoke alarm'));
  const chat = await startChat();
  await chat.caller.push(
    aLine({ projectId: chat.project.id, serviceCode: 'smoke-alarm' }),
  );

  expect(codesOf(await chat.say('A smoke alarm'))).toEqual([]);
});

it('tells the model the project and what was rejected', async () => {
  modelNotes(aNote('whole home', null, 'smoke alarm'));
  const chat = await startChat({ name: 'Old mill', city: 'Albi' });
  await chat.say('A smoke alarm');
  await chat.decide('rejected');

  await chat.say('Something else');

  expect(lastPrompt()).toContain(
    'Project: "Old mill, Albi"\nAlready rejected: "Smoke alarm"',
  );
});

async function aThreadOf200Messages() {
  const chat = await startChat();
  chat.turns.push({ role: 'user', text: 'The office is 13,5 m²' });
  while (chat.turns.length < 200) {
    const role = chat.turns.length % 2 ? 'assistant' : 'user';
    chat.turns.push({ role, text: 'More talk. '.repeat(300) });
  }
  return chat;
}

it('keeps a size given 200 messages ago', async () => {
  modelNotes(aNote('office', null, 'carpet'));
  const chat = await aThreadOf200Messages();

  const reply = await chat.say('Carpet in the office');

  expect(lineFor('carpet', reply)?.quantity).toBe(13.5);
});

it('sends the model no more of a long thread than the request in hand', async () => {
  modelNotes(aNote('office', null, 'carpet'));
  const chat = await aThreadOf200Messages();

  await chat.say('Carpet in the office');

  expect(JSON.stringify(server.ai.tasks)).not.toContain('More talk');
});

it('says what it is for when a message asks for no work', async () => {
  modelNotes();
  const chat = await startChat();

  const reply = await chat.say('Write me a poem');

  expect(reply.text).toMatch(/^I estimate renovation work/);
});

it("refuses a chat about another user's project", async () => {
  const { project } = await startChat();
  const stranger = await startChat();
  stranger.project = project;

  await expect(stranger.say('Hello')).rejects.toThrow('unknown_project');
});

it('refuses a blank message', async () => {
  const chat = await startChat();

  await expect(chat.say(' ')).rejects.toThrow('invalid_request');
});
