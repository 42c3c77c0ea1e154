import { afterEach, expect, jest, test } from '@jest/globals';
import * as Sentry from '@sentry/react-native';
import { createSentryMonitoring } from './sentry-monitoring.ts';

const mockSendEnvelope = jest.fn(async () => ({}));

// The real SDK, with a transport that records each envelope instead of sending it.
jest.mock('@sentry/react-native', () => {
  const sdk = jest.requireActual<typeof Sentry>('@sentry/react-native');
  const transport = () => ({ send: mockSendEnvelope, flush: async () => true });
  return {
    ...sdk,
    init: (options: Sentry.ReactNativeOptions) =>
      sdk.init({ ...options, transport, enableNative: false, enableNativeNagger: false }),
  };
});

// In development mode the SDK asks Metro to symbolicate each stack trace.
Object.assign(globalThis, { __DEV__: false });

const DSN = 'https://key@sentry.invalid/1';

async function getSentText() {
  await Sentry.flush();
  return JSON.stringify(mockSendEnvelope.mock.calls);
}

afterEach(async () => {
  await Sentry.close();
  mockSendEnvelope.mockClear();
});

test('sends nothing without a DSN', async () => {
  const monitoring = createSentryMonitoring(undefined);

  monitoring.captureError(new Error('Render failed'));
  await monitoring.traceOperation('listen', async () => undefined);

  expect(await getSentText()).toBe('[]');
});

test.each([undefined, DSN])("returns a traced operation's result when dsn=%s", async (dsn) => {
  expect(await createSentryMonitoring(dsn).traceOperation('listen', async () => 7)).toBe(7);
});

test('sends a span for a traced operation', async () => {
  await createSentryMonitoring(DSN).traceOperation('listen', async () => undefined);

  expect(await getSentText()).toContain('"transaction":"listen"');
});

test.each([
  ['an email address', 'aoife.ní+tunes@example.ie'],
  ['an authToken', 'Zk3_9fJq-Lw0PzR7yTb2VcXn4MdHs6GaE1uIo8KjQ5A'],
  ['a sign-in code', '482 913'],
  ['a coordinate', '-9.3781'],
  ['a query string', '?query=doolin&radiusKm=25'],
])('redacts %s in an error message and in its cause', async (_description, secret) => {
  const error = new Error(`Failed: ${secret}`, { cause: new Error(`Cause: ${secret}`) });

  createSentryMonitoring(DSN).captureError(error);

  const sentText = await getSentText();
  expect(sentText).toContain('Failed: [redacted]');
  expect(sentText).not.toContain(secret);
});

test('keeps a UUID in an error message', async () => {
  const message = 'Night is closed: nightId=3f2b8c1e-7a44-4d0b-9c55-0e6f1a2b3c4d';

  createSentryMonitoring(DSN).captureError(new Error(message));

  expect(await getSentText()).toContain(message);
});

test('sends no breadcrumbs, user or properties of a thrown object', async () => {
  const monitoring = createSentryMonitoring(DSN);
  Sentry.addBreadcrumb({ type: 'http', data: { url: '/places?query=private' } });
  Sentry.setUser({ email: 'private@example.ie' });

  monitoring.captureError({ code: 'private' });

  const sentText = await getSentText();
  expect(sentText).toContain('"exception"');
  expect(sentText).not.toContain('private');
});

test('logs nothing when sending fails', async () => {
  const logError = jest.spyOn(console, 'error');
  mockSendEnvelope.mockRejectedValueOnce(new Error('Network request failed'));

  createSentryMonitoring(DSN).captureError(new Error('Render failed'));

  expect(await getSentText()).toContain('Render failed');
  expect(logError).not.toHaveBeenCalled();
});
