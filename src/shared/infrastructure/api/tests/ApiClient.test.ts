import { once } from 'node:events';
import { createServer, type RequestListener, type Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createStore } from 'zustand/vanilla';
import { ApiClient } from '../ApiClient';

let server: Server;

afterEach(() => {
  jest.useRealTimers();
  server.closeAllConnections();
  server.close();
});

async function aClientOf(listener?: RequestListener) {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const onUnauthorized = jest.fn();
  const client = new ApiClient({
    baseUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    connection: createStore(() => ({
      isOnline: true,
      isServerReachable: true,
    })),
    onUnauthorized,
  });
  return { client, onUnauthorized };
}

it.each([
  ["a Wi-Fi portal's page", 'unreachable', 200],
  ["a proxy's size limit", 'too_large', 413],
  ["a proxy's error page", 'unreachable', 502],
])('takes %s for %s', async (_, code, status) => {
  const { client } = await aClientOf((_request, reply) =>
    reply.writeHead(status).end('<html></html>'),
  );

  await expect(client.request({ url: '/records' })).rejects.toMatchObject({
    code,
  });
});

it('ends the session when a download is refused with 401', async () => {
  const { client, onUnauthorized } = await aClientOf();

  await expect(client.download('/files/a', async () => 401)).rejects.toThrow();

  expect(onUnauthorized).toHaveBeenCalled();
});

it('gives up on an upload that has not moved for a minute', async () => {
  const { client } = await aClientOf();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  const upload = client.upload({ url: '/files' }, () => {});
  await once(server, 'request');

  jest.advanceTimersByTime(60_000);

  await expect(upload).rejects.toMatchObject({ code: 'unreachable' });
});

it('drops an upload when the session ends', async () => {
  const { client } = await aClientOf();
  const upload = client.upload({ url: '/files' }, () => {});
  await once(server, 'request');

  client.close();

  await expect(upload).rejects.toMatchObject({ code: 'unauthorized' });
});
