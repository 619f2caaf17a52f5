import { LIMITS } from '@aplomb/core';
import { describe, expect, it } from 'vitest';
import { fillProject } from './fillProject';
import { AppError } from '../../src/shared/application/AppError';
import { aLine, aProject } from '../support/builders';
import { setUpServer } from '../support/server/setUpServer';
import { letTimePass, MINUTE, syncInTurn, twoPhones } from './scene';

const server = setUpServer();

/** Refuses whole any call that holds the word "Bad", as a proxy or a parser would. Gives the way to stop. */
function refuseBadCalls({ remote }, code = 'too_large') {
  const push = remote.push.bind(remote);
  remote.push = records =>
    JSON.stringify(records).includes('Bad')
      ? Promise.reject(new AppError(code))
      : push(records);
  return () => Object.assign(remote, { push });
}

async function twoPhonesWithFullProject() {
  const scene = await twoPhones(server);
  await fillProject(
    scene.account,
    scene.project.id,
    LIMITS.linesPerProject - 1,
  );
  return scene;
}

describe('one bad record', () => {
  it('is set aside with its reason, and the rest go on', async () => {
    const { phone, project, line, onServer } = await twoPhonesWithFullProject();
    const extra = aLine({ projectId: project.id });
    await phone.add(extra);
    await phone.change(line, { quantity: 2 });

    await phone.sync();

    expect(await phone.app.setAside.list()).toMatchObject([
      { record: { id: extra.id }, refusal: 'limit_reached' },
    ]);
    expect(await onServer(line)).toMatchObject({ quantity: 2 });
  });

  it.each(['too_large', 'invalid_request'])(
    'is found in a call that is refused whole as %s',
    async code => {
      const { phone, project } = await twoPhones(server);
      refuseBadCalls(phone, code);
      const labels = ['One', 'Two', 'Bad', 'Four', 'Five'];
      await phone.add(
        ...labels.map(label => aLine({ projectId: project.id, label })),
      );

      await phone.sync();

      expect(await phone.app.setAside.list()).toMatchObject([
        { record: { label: 'Bad' }, refusal: code },
      ]);
      expect(await phone.unsentCount()).toBe(1);
    },
  );

  it('is sent once it is corrected', async () => {
    const { phone, line, onServer } = await twoPhones(server);
    refuseBadCalls(phone);
    await phone.change(line, { label: 'Bad' });
    await phone.sync();

    await phone.change(line, { label: 'Good' });
    await phone.sync();

    expect(await onServer(line)).toMatchObject({ label: 'Good' });
  });

  it("goes back to the server's latest version when it is discarded", async () => {
    const { phone, other, line } = await twoPhones(server);
    refuseBadCalls(phone);
    await other.change(line, { label: 'Theirs' });
    letTimePass(MINUTE);
    await phone.change(line, { label: 'Bad' });
    await syncInTurn(other, phone);

    await phone.app.setAside.discard([line]);

    expect(await phone.find(line)).toEqual(await other.find(line));
  });
});

describe('a new project that is set aside', () => {
  async function aRefusedProject() {
    const { phone, onServer } = await twoPhones(server);
    const stopRefusing = refuseBadCalls(phone);
    const project = aProject({ name: 'Bad' });
    const line = aLine({ projectId: project.id });
    await phone.add(project, line);
    await phone.sync();
    return { phone, project, line, onServer, stopRefusing };
  }

  it('keeps its lines waiting, not set aside', async () => {
    const { phone, project } = await aRefusedProject();

    expect(await phone.digestOf(project)).toMatchObject({
      unsentCount: 1,
      setAsideCount: 0,
    });
  });

  it('takes its lines along when it is retried', async () => {
    const { phone, line, onServer, stopRefusing } = await aRefusedProject();
    stopRefusing();

    await phone.app.setAside.requeue();
    await phone.sync();

    expect(await onServer(line)).toBeDefined();
  });

  it('leaves nothing to send when it is discarded', async () => {
    const { phone, project } = await aRefusedProject();

    await phone.app.setAside.discard([project]);

    expect(await phone.find(project)).toBeUndefined();
    expect(await phone.unsentCount()).toBe(0);
  });
});
