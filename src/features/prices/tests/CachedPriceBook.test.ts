import { MemoryStorage } from '../../../../test/support/MemoryStorage';
import { JsonStorage } from '../../../shared/infrastructure/storage/JsonStorage';
import { CachedPriceBook } from '../infrastructure/CachedPriceBook';

const JANUARY = { date: '2027-01-07', bt01: 133.3, services: [] };
const REINDEXED = { ...JANUARY, bt01: 135 };

function aCache() {
  const request = jest.fn().mockImplementation(async () => ({ ...JANUARY }));
  const storage = new JsonStorage(new MemoryStorage());
  const restarted = () => new CachedPriceBook({ request }, storage);
  return { request, cache: restarted(), restarted };
}

it('downloads the book once for callers that ask together', async () => {
  const { cache, request } = aCache();

  await Promise.all([cache.read(), cache.read()]);

  expect(request).toHaveBeenCalledTimes(1);
});

it('keeps the same object while the book is unchanged', async () => {
  const { cache } = aCache();
  const book = await cache.read();

  expect(await cache.refresh()).toBe(book);
});

it('stores a book that has changed', async () => {
  const { cache, request, restarted } = aCache();
  await cache.read();
  request.mockResolvedValueOnce(REINDEXED);

  await cache.refresh();

  expect(await restarted().read()).toEqual(REINDEXED);
});

it('keeps its copy when the reply is not a book', async () => {
  const { cache, request } = aCache();
  await cache.read();
  request.mockResolvedValue({ services: 'none' });

  await expect(cache.refresh()).rejects.toThrow();

  expect(await cache.read()).toEqual(JANUARY);
});
