import type { Api } from './Api';

/** Many clients declare JSON on every call, even one with no body, which Fastify would refuse. */
export function acceptEmptyJson(api: Api): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null) : parseJson(request, body, done),
  );
}
