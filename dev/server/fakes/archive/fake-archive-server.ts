import Fastify, { type FastifyReply } from 'fastify';
import { createArchiveContent, type ArchiveContent } from './archive-content.ts';
import { registerArchiveRoutes, sendHtmlPage } from './archive-routes.ts';

/** With `statusCode` 200, the answer is an HTML page in place of JSON. */
export type ArchiveFault =
  { statusCode: number; retryAfterSeconds?: number } | 'timeout' | 'connectionReset';

interface ReceivedRequest {
  url: string;
  userAgent: string | undefined;
}

export interface FakeArchiveServer extends ArchiveContent {
  url: string;
  requests: ReceivedRequest[];
  /** Until clearFault, answers each request whose path and query match `urlPattern` with `fault`. */
  setFault(fault: ArchiveFault, urlPattern?: RegExp): void;
  clearFault(): void;
  close(): Promise<void>;
}

function sendFault(reply: FastifyReply, fault: ArchiveFault): void {
  if (typeof fault === 'string') {
    reply.hijack();
    if (fault === 'connectionReset') reply.raw.destroy();
    return;
  }
  if (fault.retryAfterSeconds !== undefined) reply.header('retry-after', fault.retryAfterSeconds);
  sendHtmlPage(reply, fault.statusCode);
}

/** Serves invented members and tunes in the format of The Session's API, on a free local port. */
export async function startFakeArchiveServer(): Promise<FakeArchiveServer> {
  const content = createArchiveContent();
  const requests: ReceivedRequest[] = [];
  let activeFault: { fault: ArchiveFault; urlPattern: RegExp } | undefined;

  const server = Fastify({ forceCloseConnections: true });
  server.addHook<{ Querystring: { format?: string } }>('onRequest', (request, reply, done) => {
    requests.push({ url: request.url, userAgent: request.headers['user-agent'] });
    if (activeFault?.urlPattern.test(request.url)) sendFault(reply, activeFault.fault);
    else if (request.query.format !== 'json') sendHtmlPage(reply, 200);
    else done();
  });
  registerArchiveRoutes(server, content);

  return {
    ...content,
    url: await server.listen({ host: '127.0.0.1', port: 0 }),
    requests,
    setFault(fault, urlPattern = /^/) {
      activeFault = { fault, urlPattern };
    },
    clearFault() {
      activeFault = undefined;
    },
    close: () => server.close(),
  };
}
