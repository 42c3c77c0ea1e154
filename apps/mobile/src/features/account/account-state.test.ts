import { expect, test } from '@jest/globals';
import { createAccountState, reduceAccountState } from './account-state.ts';

const CREDENTIALS = { authToken: 'current', user: { id: 'aoife', displayName: 'Aoife' } };
const READ_REJECTED = { type: 'authTokenRejected', authToken: 'current', isWrite: false };

function applyEvents(...events) {
  return events.reduce(reduceAccountState, createAccountState(CREDENTIALS));
}

test('a rejected authToken opens the sign-in sheet and keeps the user', () => {
  expect(applyEvents(READ_REJECTED)).toMatchObject({
    credentials: CREDENTIALS,
    signInRequest: expect.anything(),
  });
});

test('a late 401 for a previous authToken is ignored', () => {
  expect(applyEvents({ ...READ_REJECTED, authToken: 'previous' }).isAuthTokenExpired).toBe(false);
});

test('a rejected read does not reopen a dismissed sheet', () => {
  expect(
    applyEvents(READ_REJECTED, { type: 'signInClosed' }, READ_REJECTED).signInRequest,
  ).toBeNull();
});

test('a rejected write reopens a dismissed sheet', () => {
  const state = applyEvents(
    READ_REJECTED,
    { type: 'signInClosed' },
    { ...READ_REJECTED, isWrite: true },
  );

  expect(state.signInRequest).not.toBeNull();
});

test('a late response about another account does not replace the user', () => {
  expect(applyEvents({ type: 'userUpdated', user: { id: 'sean' } }).credentials).toEqual(
    CREDENTIALS,
  );
});

test("a late report of another account's deletion does not sign the user out", () => {
  expect(applyEvents({ type: 'userDeleted', userId: 'sean' }).credentials).toEqual(CREDENTIALS);
});

test('a deletion that the sign-out request reports still starts the erasure', () => {
  const state = applyEvents({ type: 'signedOut' }, { type: 'userDeleted', userId: 'aoife' });

  expect(state.deletedUserId).toBe('aoife');
});

test("a late report of a deletion leaves a guest's sign-in sheet open", () => {
  const state = applyEvents(
    { type: 'signedOut' },
    { type: 'signInOpened', request: {} },
    { type: 'userDeleted', userId: 'aoife' },
  );

  expect(state.signInRequest).not.toBeNull();
});
