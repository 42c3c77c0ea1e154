import type { FastifyInstance } from 'fastify';

/** Without this, a keep-alive connection whose request was in flight would hold up the shutdown. */
export function registerConnectionDraining(server: FastifyInstance): void {
  let isClosing = false;
  server.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  server.addHook('onSend', (_request, reply, _payload, done) => {
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
