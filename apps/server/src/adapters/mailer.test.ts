import { afterAll, expect, test } from '@jest/globals';
import { startSmtpServer } from '../../../../test/support/smtp-server.ts';
import { createSmtpMailer } from './mailer.ts';

const smtpServer = await startSmtpServer();
afterAll(() => smtpServer.close());

const EMAIL = { to: 'aoife@example.com', subject: 'Your code', text: 'The code is 123456.' };

test('delivers an email to its recipient over SMTP', async () => {
  await createSmtpMailer(smtpServer.url, 'tunes@example.com').sendEmail(EMAIL);

  expect(smtpServer.messages).toEqual([
    { recipients: [EMAIL.to], text: expect.stringContaining(EMAIL.text) },
  ]);
});

test('rejects when the SMTP server refuses the connection', async () => {
  const closedServer = await startSmtpServer();
  await closedServer.close();

  await expect(
    createSmtpMailer(closedServer.url, 'tunes@example.com').sendEmail(EMAIL),
  ).rejects.toThrow('ECONNREFUSED');
});
