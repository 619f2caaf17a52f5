import { expect, it } from 'vitest';
import { aZone } from '../../../../../test/support/builders';
import { aNote, codesOf, lineFor, setUpAssistant } from './setUpAssistant';

const { startChat, modelNotes } = setUpAssistant();

async function redoBathroom(message: string, ...wishes: string[]) {
  modelNotes(aNote('bathroom', 5, ...wishes));
  const chat = await startChat();
  await chat.say(message);
  await chat.say('Same layout');
  return chat.say('No toilet');
}

it('measures a service from the size of its room', async () => {
  modelNotes(aNote('bedroom', 12, 'paint the walls'));
  const chat = await startChat();

  const reply = await chat.say('Paint the walls of the bedroom, 4 x 3');

  // 14 m of wall, 2.5 m high, less a door and a window.
  expect(lineFor('paint-walls', reply)?.quantity).toBe(31.7);
});

it('redoes the whole room though the model noted only the shower', async () => {
  const reply = await redoBathroom(
    'Redo my 5 m² bathroom with a walk-in shower',
    'walk-in shower',
  );

  expect(codesOf(reply)).toContain('wall-tiling');
});

it("puts the user's choice in place of the template's", async () => {
  const reply = await redoBathroom('Redo my 5 m² bathroom with a bath', 'bath');

  expect(codesOf(reply)).toContain('bath');
  expect(codesOf(reply)).not.toContain('shower-tray');
});

it('leaves out all work on a part that is kept', async () => {
  const reply = await redoBathroom(
    'Redo my 5 m² bathroom but keep the floor',
    'keep the floor',
  );

  expect(codesOf(reply).filter(code => code?.includes('floor'))).toEqual([]);
});

it('takes the second of two floors as a change of mind', async () => {
  modelNotes(aNote('hall', 8, 'carpet', 'laminate'));
  const chat = await startChat();

  const reply = await chat.say('Carpet in the 8 m² hall. No, laminate');

  expect(codesOf(reply)).toContain('laminate-floor');
  expect(codesOf(reply)).not.toContain('carpet');
});

it('adjusts prices to the site that the message describes', async () => {
  const reply = await redoBathroom(
    'Redo my 5 m² bathroom, third floor, no lift',
  );

  expect(lineFor('wall-tiling', reply)?.priceOrigin?.adjustments).toEqual([
    { kind: 'noLift', factor: 1.06 },
  ]);
});

it('hands the site to the phone', async () => {
  modelNotes();
  const chat = await startChat();

  const reply = await chat.say('We are on the 4th floor with no lift');

  expect(reply.site).toEqual({ floor: 4, hasLift: false });
});

it('adds forgotten work, and the work that this calls for in turn', async () => {
  modelNotes(aNote('bedroom', 12, 'laminate'));
  const chat = await startChat();

  const reply = await chat.say('Laminate in the 12 m² bedroom');

  expect(codesOf(reply)).toEqual(
    expect.arrayContaining(['remove-soft-floor', 'waste-removal']),
  );
});

it("uses the name and size of the project's own zone", async () => {
  modelNotes(aNote('bedroom', null, 'carpet'));
  const chat = await startChat();
  await chat.caller.push(
    aZone({ projectId: chat.project.id, name: 'Chambre de Léa', areaM2: 9 }),
  );

  const reply = await chat.say('Carpet in the bedroom');

  expect(lineFor('carpet', reply)).toMatchObject({
    quantity: 9,
    room: { name: 'Chambre de Léa' },
  });
});

it('gives two rooms of one kind a zone each', async () => {
  modelNotes(aNote('bedroom', 12, 'carpet'), aNote('bedroom', 10, 'carpet'));
  const chat = await startChat();

  const { proposedItems } = await chat.say(
    'Carpet in both bedrooms, 12 and 10 m2',
  );

  expect(
    proposedItems.filter(line => line.serviceCode === 'carpet'),
  ).toMatchObject([
    { quantity: 12, room: { name: 'Bedroom' } },
    { quantity: 10, room: { name: 'Bedroom 2' } },
  ]);
});

it('makes a new zone for "the other bedroom"', async () => {
  modelNotes(aNote('bedroom', null, 'carpet'));
  const chat = await startChat();
  await chat.say('Carpet in the bedroom, 12 m²');

  const reply = await chat.say('Carpet in the other bedroom, 10 m²');

  expect(lineFor('carpet', reply)?.room).toMatchObject({
    name: 'Bedroom 2',
    areaM2: 10,
  });
});

it('proposes the quality that the user asks for', async () => {
  modelNotes(aNote('bedroom', 12, 'carpet'));
  const chat = await startChat();

  const reply = await chat.say('High-end carpet for the 12 m² bedroom');

  expect(lineFor('carpet', reply)?.quality).toBe('premium');
});

it('answers a French message in French when no language is given', async () => {
  modelNotes(aNote('bedroom', 12, 'moquette'));
  const chat = await startChat();

  const reply = await chat.say('De la moquette dans la chambre de 12 m²');

  expect(reply.text).toMatch(/^Chambre .* voici les travaux/);
});

it('counts as unreadable a line too large for an estimate', async () => {
  modelNotes(aNote('whole home', 99_999, 'paint the walls'));
  const chat = await startChat();

  const reply = await chat.say('Paint the walls of my 99999 m² house');

  expect(reply.unreadableCount).toBeGreaterThan(0);
});

it('finds a count that the model left out of the wish', async () => {
  modelNotes(aNote('whole home', null, 'changer les fenêtres'));
  const chat = await startChat();

  const reply = await chat.say('changer 9 fenetres');

  expect(lineFor('pvc-window', reply)?.quantity).toBe(9);
});

it('speaks in square feet to a user of imperial units', async () => {
  modelNotes(aNote('bedroom', null, 'carpet'));
  const chat = await startChat();
  chat.unitSystem = 'imperial';
  const { quickReplies } = await chat.say('Carpet in the bedroom');

  const reply = await chat.say(quickReplies[1]);

  expect(reply.text).toMatch(/^Bedroom \(118\sft²\)/);
});
