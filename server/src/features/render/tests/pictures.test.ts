import sharp from 'sharp';
import { beforeEach, expect, it } from 'vitest';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { aPicture, aRoomOf } from './studio';

const server = setUpServer();
let room;

beforeEach(async () => {
  server.ai.onEdit = () => aPicture('red', 512, 512);
  room = await aRoomOf(await server.signUp());
});

async function rendered(fields = {}) {
  return room.once(await room.render(fields), 'done');
}

async function pictureOf({ imageKey }) {
  return sharp((await room.owner.download(imageKey)).bytes);
}

it('asks the model for about a megapixel, in multiples of 32', async () => {
  await rendered();

  expect(server.ai.edits[0]).toMatchObject({ width: 1248, height: 832 });
});

it("keeps the photo's shape, whatever shape the model answers in", async () => {
  const { width, height } = await (
    await pictureOf(await rendered())
  ).metadata();

  expect(width / height).toBeCloseTo(1.5, 2);
});

it('writes a label in white on a dark corner of the picture', async () => {
  const picture = await pictureOf(await rendered());

  const corner = await picture
    .extract({ left: 850, top: 795, width: 400, height: 38 })
    .toBuffer();
  const [red, green] = (await sharp(corner).stats()).channels;
  expect(red.mean).toBeLessThan(100);
  expect(green.max).toBeGreaterThan(200);
});

it("asks to keep the room's geometry", async () => {
  await rendered();

  expect(server.ai.edits[0].prompt).toContain(
    'do not move, add or remove any wall, window',
  );
});

it("draws a refinement from its parent's picture", async () => {
  await rendered({ parentId: (await rendered()).id });

  const { dominant } = await sharp(server.ai.edits[1].image).stats();
  expect(dominant.g).toBeLessThan(30);
});

it('carries earlier refinements forward', async () => {
  const first = await rendered({ prompt: 'sage walls' });
  const second = await rendered({ prompt: 'oak flooring', parentId: first.id });

  await rendered({ prompt: 'a rug', parentId: second.id });

  expect(server.ai.edits[2].prompt).toMatch(
    /"sage walls"\n"oak flooring"\n"a rug"$/,
  );
});

it("quotes the user's words", async () => {
  await rendered({ prompt: 'blue"\n<lora:x:1>' });

  expect(server.ai.edits[0].prompt).toContain(String.raw`"blue\"\n‹lora:x:1›"`);
});

it('fails when the model answers with something that is not a picture', async () => {
  server.ai.onEdit = () => Buffer.from('sorry');

  expect(await room.once(await room.render(), 'failed')).toMatchObject({
    failure: 'ai_failed',
  });
});
