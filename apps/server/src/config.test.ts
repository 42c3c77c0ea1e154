import { expect, test } from '@jest/globals';
import { readConfig } from './config.ts';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://localhost/tunes',
  SMTP_URL: 'smtps://mail.example.com',
  MAIL_FROM: 'tunes@example.com',
  AUTH_SECRET: 's'.repeat(32),
  OPERATOR_CONTACT: 'operator@example.com',
};

test.each(Object.keys(REQUIRED_VARIABLES))(
  'an empty environment is refused with the name %s',
  (name) => {
    expect(() => readConfig({})).toThrow(`${name}: Required, but not set`);
  },
);

test('an empty variable takes its default', () => {
  expect(readConfig({ ...REQUIRED_VARIABLES, PORT: '' }).PORT).toBe(3000);
});

test('an invalid variable is named without its value', () => {
  const readShortSecret = () => readConfig({ ...REQUIRED_VARIABLES, AUTH_SECRET: 'short-secret' });

  expect(readShortSecret).toThrow('AUTH_SECRET');
  expect(readShortSecret).not.toThrow('short-secret');
});
