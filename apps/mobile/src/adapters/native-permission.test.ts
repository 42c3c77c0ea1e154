import { expect, test } from '@jest/globals';
import { PermissionStatus } from 'expo';
import { convertPermissionResponse } from './native-permission.ts';

test.each([
  { status: PermissionStatus.UNDETERMINED, canAskAgain: true, expected: 'undetermined' },
  { status: PermissionStatus.GRANTED, canAskAgain: true, expected: 'granted' },
  { status: PermissionStatus.GRANTED, canAskAgain: false, expected: 'granted' },
  { status: PermissionStatus.DENIED, canAskAgain: true, expected: 'denied' },
  { status: PermissionStatus.DENIED, canAskAgain: false, expected: 'blocked' },
])('converts $status with canAskAgain=$canAskAgain to $expected', ({ expected, ...response }) => {
  const granted = response.status === PermissionStatus.GRANTED;

  expect(convertPermissionResponse({ ...response, granted, expires: 'never' })).toBe(expected);
});
