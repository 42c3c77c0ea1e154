import type { Email, Mailer } from '@tune-tracker/server/adapters/mailer.ts';

export const consoleMailer: Mailer = {
  sendEmail({ to, subject }) {
    console.log(`\nEmail to ${to}\n  ${subject}\n`);
    return Promise.resolve();
  },
};

export interface MemoryMailer extends Mailer {
  sentEmails: Email[];
  getLastCode(emailAddress: string): string | undefined;
}

export function createMemoryMailer(): MemoryMailer {
  const sentEmails: Email[] = [];
  return {
    sentEmails,
    sendEmail(email) {
      sentEmails.push(email);
      return Promise.resolve();
    },
    getLastCode: (emailAddress) =>
      sentEmails.findLast((email) => email.to === emailAddress)?.text.match(/\d{6}/)?.[0],
  };
}
