import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer, request } from 'node:http';
import { screen } from '@testing-library/react-native';
import {
  anAccount,
  launchSignedIn,
  sendMessage,
  tap,
  TestPhone,
} from '../../../test/support/app';
import { aProject } from '../../../test/support/builders';

const BANNER = /^AI unavailable\./;

/** The test server, as it answers when no model is set up. */
const serverWithoutModels = createServer((call, reply) => {
  if (call.url.startsWith('/ai/')) {
    reply.writeHead(503).end(
      JSON.stringify({
        code: 'ai_unavailable',
        message: 'No model is set up.',
      }),
    );
    return;
  }
  const { method, headers } = call;
  call.pipe(
    request(process.env.TEST_API_URL + call.url, { method, headers }, answer =>
      answer.pipe(reply.writeHead(answer.statusCode)),
    ),
  );
});

beforeAll(() => once(serverWithoutModels.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => serverWithoutModels.close().closeAllConnections());

let phone: TestPhone;

beforeEach(async () => {
  phone = new TestPhone();
  phone.apiUrl = `http://127.0.0.1:${serverWithoutModels.address().port}`;
  await launchSignedIn(await anAccount([aProject({ name: 'Flat' })]), phone);
  await tap('Flat');
});

it('says in the chat that the AI is unavailable', async () => {
  await tap('Assistant');

  await sendMessage('Repaint the hall');

  expect(await screen.findByText(BANNER)).toBeVisible();
});

it('says in Visualize that the AI is unavailable', async () => {
  phone.photos.willPick(readFileSync('dev/samples/room-living.jpg'));
  await tap('Visualize');
  await tap('Add a photo');
  await tap('Choose from the gallery');

  await tap('Render');

  expect(await screen.findByText(BANNER)).toBeVisible();
});
