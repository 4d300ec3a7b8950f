import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { sendEdit } from '../../../functions/_shared/generator/remote/sendEdit.js';
import { withModelServer } from '../../support/modelServer.js';

function send(server, signal = new AbortController().signal) {
  const form = new FormData();
  form.set('prompt', 'A table.');
  return sendEdit(server, form, signal);
}

const sendTo = (answer) => withModelServer(answer, (url) => send({ url }));
const text = (bytes) => new TextDecoder().decode(bytes);

Deno.test('posts to /v1/images/edits under the address, with the key only when there is one', async () => {
  const echo = (_, { method, url, headers }) =>
    new Response(`${method} ${new URL(url).pathname} ${headers.get('authorization')}`);
  await withModelServer(echo, async (url) => {
    assert.equal(text(await send({ url })), 'POST /v1/images/edits null');
    assert.equal(
      text(await send({ url: `${url}/model/`, apiKey: 'k' })),
      'POST /model/v1/images/edits Bearer k',
    );
  });
});

Deno.test('waits for a slow reply', async () => {
  assert.equal(text(await sendTo(() => sleep(300, new Response('late')))), 'late');
});

Deno.test('stops waiting when the attempt is over, and blames no generator', async () => {
  const attempt = new AbortController();
  const { promise: lateReply, resolve: reply } = Promise.withResolvers();
  const hang = () => {
    attempt.abort();
    return lateReply;
  };
  await withModelServer(hang, async (url) => {
    await assert
      .rejects(send({ url }, attempt.signal), { name: 'AbortError' })
      .finally(() => reply(new Response()));
  });
});

for (const [status, code] of [
  [400, 'generator_refused'],
  [401, 'generator_refused'],
  [429, 'generator_unavailable'],
  [500, 'generator_unavailable'],
]) {
  Deno.test(`a ${status} is ${code}`, async () => {
    const refuse = () => Response.json({ error: 'no' }, { status });
    await assert.rejects(sendTo(refuse), { code, message: new RegExp(status) });
  });
}

Deno.test('a connection that drops is generator_unavailable', async () => {
  const listener = Deno.listen({ hostname: '127.0.0.1', port: 0 });
  const dropped = listener.accept().then((connection) => connection.close());
  await assert.rejects(send({ url: `http://127.0.0.1:${listener.addr.port}` }), {
    code: 'generator_unavailable',
  });
  await dropped;
  listener.close();
});

Deno.test('a redirect is not followed', async () => {
  let requests = 0;
  const redirect = (_, request) => {
    requests++;
    return Response.redirect(new URL('/elsewhere', request.url), 307);
  };
  await assert.rejects(sendTo(redirect), { code: 'generator_refused' });
  assert.equal(requests, 1);
});

Deno.test('an empty reply is generator_bad_reply', async () => {
  await assert.rejects(
    sendTo(() => new Response()),
    { code: 'generator_bad_reply', message: /empty/ },
  );
});

Deno.test('an endless reply is dropped at the limit', async () => {
  const endless = () =>
    new Response(new ReadableStream({ pull: (stream) => stream.enqueue(new Uint8Array(1e6)) }));
  await assert.rejects(sendTo(endless), { code: 'generator_bad_reply', message: /over 16000000 bytes/ });
});
