import type { Phone } from './render-app.tsx';

/** Submits the member form of the open Tunebook sync screen, in English. */
export async function findTunebook(phone: Phone, memberIdOrLink: number | string) {
  await phone.enterText('Member ID', String(memberIdOrLink));
  await phone.pressControl('Find tunebook');
}
