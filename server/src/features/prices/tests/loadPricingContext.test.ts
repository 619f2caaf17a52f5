import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { aProject } from '../../../../../test/support/builders';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { loadPricingContext } from '../loadPricingContext';

const server = setUpServer();

function aSavedPrice(fields = {}) {
  return {
    type: 'myPrice',
    id: randomUUID(),
    updatedAt: '2026-01-01T00:00:00.000Z',
    serviceCode: 'wall-tiling',
    unitPriceLow: 50,
    unitPriceMid: 70,
    unitPriceHigh: 90,
    ...fields,
  };
}

function contextOf(caller, project = aProject()) {
  return loadPricingContext(server.context, caller.user.id, project, 'fr');
}

describe('the pricing context of a project', () => {
  it("has the project's place, site and surface", async () => {
    const property = { city: 'Lyon', site: { floor: 4 }, surfaceM2: 50 };

    const context = await contextOf(await server.signUp(), aProject(property));

    expect(context).toMatchObject(property);
  });

  it("has the owner's saved prices", async () => {
    const owner = await server.signUp();
    const price = aSavedPrice();
    await owner.push(price);

    expect((await contextOf(owner)).myPrices).toEqual([price]);
  });

  it("leaves out another user's prices", async () => {
    const other = await server.signUp();
    await other.push(aSavedPrice());

    expect((await contextOf(await server.signUp())).myPrices).toEqual([]);
  });

  it('leaves out a price that the owner deleted', async () => {
    const owner = await server.signUp();
    await owner.push(aSavedPrice({ deletedAt: '2026-01-01T00:00:00.000Z' }));

    expect((await contextOf(owner)).myPrices).toEqual([]);
  });
});
