import { describe, expect, it } from 'vitest';
import { PostMessageUseCase } from '../../src/features/assistant/application/PostMessageUseCase';
import { inThreadOrder } from '../../src/features/assistant/domain/thread';
import { setUpServer } from '../support/server/setUpServer';
import {
  duringNextPush,
  HOUR,
  letTimePass,
  MINUTE,
  syncAndLoseReply,
  syncInTurn,
  twoPhones,
  YEAR,
} from './scene';

const server = setUpServer();

function distanceFromNow(stamp: string) {
  return Math.abs(Date.parse(stamp) - Date.now());
}

describe('a slow clock', () => {
  it("stamps in the server's time once the offset is known, across a restart", async () => {
    const { phone, line } = await twoPhones(server);
    phone.clockErrorMs = -HOUR;
    await phone.sync();
    await phone.restart();

    await phone.change(line, { quantity: 2 });

    expect(distanceFromNow((await phone.find(line)).updatedAt)).toBeLessThan(
      MINUTE,
    );
  });

  it('beats the version that it edits while the offset is unknown', async () => {
    const { phone, line, onServer } = await twoPhones(server);
    phone.clockErrorMs = Date.parse(line.updatedAt) - Date.now() - YEAR;

    await phone.change(line, { quantity: 2 });
    await phone.sync();

    expect(await onServer(line)).toMatchObject({ quantity: 2 });
  });

  it('is not inferred from a reply that was read an hour late', async () => {
    const { phone, line } = await twoPhones(server);
    await phone.change(line, { quantity: 2 });
    duringNextPush(phone, () => letTimePass(HOUR));
    phone.remote.pull = () => Promise.reject(new Error('no signal'));
    await phone.sync().catch(() => {});

    await phone.change(line, { quantity: 3 });

    expect(distanceFromNow((await phone.find(line)).updatedAt)).toBeLessThan(
      MINUTE,
    );
  });
});

describe('a clock in the future', () => {
  it('restamps and resends unaided', async () => {
    const { phone, line, onServer } = await twoPhones(server);
    phone.clockErrorMs = YEAR;

    await phone.change(line, { quantity: 2 });
    await phone.sync();

    expect(distanceFromNow((await onServer(line)).updatedAt)).toBeLessThan(
      MINUTE,
    );
  });

  it('dates a deletion again with its stamp', async () => {
    const { phone, line, onServer } = await twoPhones(server);
    phone.clockErrorMs = YEAR;

    await phone.remove(line);
    await phone.sync();

    expect(distanceFromNow((await onServer(line)).deletedAt)).toBeLessThan(
      MINUTE,
    );
  });

  it('sends the edit although the clock was put right before the sync', async () => {
    const { phone, line, onServer } = await twoPhones(server);
    phone.clockErrorMs = YEAR;
    await phone.change(line, { quantity: 2 });

    phone.clockErrorMs = 0;
    await phone.sync();

    expect(await onServer(line)).toMatchObject({ quantity: 2 });
  });

  it('gives way to an edit that was really made later', async () => {
    const { phone, other, line } = await twoPhones(server);
    phone.clockErrorMs = YEAR;
    await phone.change(line, { label: 'Earlier' });
    letTimePass(HOUR);
    await other.change(line, { label: 'Later' });
    letTimePass(HOUR);

    await syncInTurn(other, phone);

    expect(await phone.find(line)).toMatchObject({ label: 'Later' });
  });

  it('beats its own earlier edit, whose reply was lost', async () => {
    const { phone, line, onServer } = await twoPhones(server);
    phone.clockErrorMs = 7 * MINUTE;
    await phone.change(line, { label: 'First' });
    letTimePass(3 * MINUTE);
    await syncAndLoseReply(phone);

    await phone.change(line, { label: 'Second' });
    await phone.sync();

    expect(await onServer(line)).toMatchObject({ label: 'Second' });
  });

  it('keeps a thread in the order in which it was written', async () => {
    const { phone, other, project } = await twoPhones(server);
    const post = new PostMessageUseCase(phone.app.records);
    phone.clockErrorMs = YEAR;
    await post.execute(project.id, { text: 'First' });
    await phone.sync();

    await post.execute(project.id, { text: 'Second' });
    await syncInTurn(phone, other);

    const thread = await other.app.records.list(project.id, 'chatMessage');
    expect(inThreadOrder(thread)).toMatchObject([
      { text: 'First' },
      { text: 'Second' },
    ]);
  });
});
