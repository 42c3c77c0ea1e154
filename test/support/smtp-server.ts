import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

interface TestSmtpServer {
  url: string;
  messages: { recipients: string[]; text: string }[];
  close: () => Promise<void>;
}

/** A real SMTP server on loopback that keeps each message's recipients and raw text. */
export async function startSmtpServer(): Promise<TestSmtpServer> {
  const messages: TestSmtpServer['messages'] = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    // The default pause of 100 ms detects spam, and would count in the API benchmark.
    greetingDelay: 0,
    closeTimeout: 1,
    onData(stream, { envelope }, callback) {
      readText(stream).then((text) => {
        messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), text });
        callback();
      }, callback);
    },
  });
  // A client that resets its connection is reported as an error.
  server.on('error', () => undefined);
  const socketServer = server.listen(0, '127.0.0.1');
  await once(socketServer, 'listening');
  return {
    messages,
    url: `smtp://127.0.0.1:${(socketServer.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
