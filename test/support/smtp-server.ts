import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps each message's recipients and raw text. */
export async function startSmtpServer(port = 0) {
  const messages = [];
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, callback) {
      messages.push({
        recipients: envelope.rcptTo.map(({ address }) => address),
        text: await text(stream),
      });
      callback();
    },
  });
  const socketServer = server.listen(port, '127.0.0.1');
  await once(socketServer, 'listening');
  const boundPort = socketServer.address().port;
  return {
    messages,
    port: boundPort,
    url: `smtp://127.0.0.1:${boundPort}`,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
}
