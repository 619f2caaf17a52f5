import { randomUUID } from 'node:crypto';
import { recordSchema } from '@aplomb/core';
import { aLine, aPackage, aZone } from '../../../../test/support/builders';
import { isCopied, nameOfCopy, withNewIds } from '../domain/projectCopy';

function aRecord(fields: object) {
  const { id, projectId, updatedAt } = aZone();
  return recordSchema.parse({
    id,
    projectId,
    updatedAt,
    createdAt: updatedAt,
    ...fields,
  });
}

function aRendering(fields = {}) {
  return aRecord({
    type: 'rendering',
    sourcePhotoKey: 'room',
    prompt: '',
    version: 1,
    ...fields,
  });
}

describe('withNewIds', () => {
  it('leaves none of the old ids', () => {
    const workPackage = aPackage();

    const copied = JSON.stringify(withNewIds([workPackage]));

    expect(copied).not.toContain(workPackage.id);
    expect(copied).not.toContain(workPackage.zoneId);
  });

  it('keeps a version under its parent', () => {
    const first = aRendering();

    const [child, parent] = withNewIds([
      aRendering({ parentId: first.id }),
      first,
    ]);

    expect(child).toMatchObject({ parentId: parent?.id });
  });

  it('keeps a proposal with its decision and its line', () => {
    const line = aLine();
    const message = aRecord({
      type: 'chatMessage',
      role: 'assistant',
      text: '',
      proposedItems: [line],
      decisions: { [line.id]: 'accepted' },
    });

    const [newMessage, newLine] = withNewIds([message, line]);

    expect(newMessage).toMatchObject({
      proposedItems: [{ id: newLine?.id }],
      decisions: { [String(newLine?.id)]: 'accepted' },
    });
  });

  it('keeps a suggestion dismissed for its zone', () => {
    const zone = aZone();
    const dismissal = aRecord({
      type: 'dismissal',
      suggestionKey: `floors:${zone.id}`,
    });

    const [newDismissal, newZone] = withNewIds([dismissal, zone]);

    expect(newDismissal).toMatchObject({
      suggestionKey: `floors:${newZone?.id}`,
    });
  });

  it("leaves alone what only looks like an id in the user's text", () => {
    const description = `Supplier's reference ${randomUUID()}`;

    expect(withNewIds([aLine({ description })])).toMatchObject([
      { description },
    ]);
  });
});

describe('isCopied', () => {
  it('takes a finished rendering', () => {
    expect(isCopied(aRendering({ imageKey: 'after' }))).toBe(true);
  });

  it('leaves out a rendering that has no picture yet', () => {
    expect(isCopied(aRendering())).toBe(false);
  });
});

describe('nameOfCopy', () => {
  it('cuts a long name so that the suffix fits in 80 characters', () => {
    expect(nameOfCopy('a'.repeat(80), '(copy)')).toBe(
      `${'a'.repeat(73)} (copy)`,
    );
  });
});
