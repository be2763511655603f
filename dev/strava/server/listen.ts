import cors from '@fastify/cors';
import Fastify from 'fastify';

const MAX_UPLOAD_BYTES = 25_000_000;

/** Serves a `fetch` on the loopback address. Port 0 takes any that is free. */
export async function listen(send: typeof fetch, port = 0) {
  const app = Fastify({ bodyLimit: MAX_UPLOAD_BYTES, forceCloseConnections: true });
  // A phone may read any reply, and the workbench is a web page.
  await app.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):/, exposedHeaders: '*' });
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'buffer' }, (_, body, done) => done(null, body));

  app.route<{ Body?: Uint8Array<ArrayBuffer> }>({
    method: ['GET', 'POST'],
    url: '*',
    async handler({ method, url, headers, body, socket }, reply) {
      try {
        const init = { method, headers: headers as Record<string, string>, body };
        return await send(app.listeningOrigin + url, init);
      } catch {
        socket.destroy();
        return reply.hijack();
      }
    },
  });
  return {
    url: await app.listen({ port, host: '127.0.0.1' }),
    stop: async () => void (await app.close()),
  };
}
