import type { Phone } from './render-app.tsx';
import type { AppTestServer } from './start-server.ts';

/** Fills in the open sign-in sheet, in English. Pass `displayName` only for a new account. */
export async function completeSignIn(
  phone: Phone,
  server: AppTestServer,
  { email, displayName }: { email: string; displayName?: string },
) {
  await phone.enterText('Email address', email);
  await phone.pressControl('Send code');
  await phone.findByText('Check your email');
  await phone.enterText('6-digit code', (await server.getLastCode(email))!);
  if (displayName === undefined) return;

  await phone.enterText('Display name', displayName);
  await phone.pressControl('Continue');
}
