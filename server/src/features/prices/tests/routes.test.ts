import { describe, expect, it } from 'vitest';
import { setUpServer } from '../../../../../test/support/server/setUpServer';
import { loadPriceBook } from '../loadPriceBook';

const server = setUpServer();

describe('GET /prices', () => {
  it('returns the whole book', async () => {
    const caller = await server.signUp();

    const { body } = await caller.send('GET', '/prices');

    expect(body).toEqual(loadPriceBook());
  });

  it('needs a token', async () => {
    const { status } = await server.anonymous().send('GET', '/prices');

    expect(status).toBe(401);
  });

  it('answers 304 to a caller who has the current book', async () => {
    const caller = await server.signUp();
    const first = await caller.fetch('/prices');
    await first.arrayBuffer();

    const second = await caller.fetch('/prices', {
      headers: { 'if-none-match': first.headers.get('etag') },
    });

    expect(second.status).toBe(304);
  });

  it('sends the book again to a caller who has an older one', async () => {
    const caller = await server.signUp();

    const response = await caller.fetch('/prices', {
      headers: { 'if-none-match': '"an-older-book"' },
    });

    expect(await response.json()).toEqual(loadPriceBook());
  });
});
