import type { Language } from '@tune-tracker/core/api/accounts.ts';
import type { Browser, Page } from 'playwright-core';

export const PHONE_WIDTHS = [390, 320] as const;
export type PhoneWidth = (typeof PHONE_WIDTHS)[number];

/** In points: a current iPhone, and the smallest screen that the app supports. */
const SCREENS_BY_WIDTH = {
  390: { height: 844, insets: { top: 47, bottom: 34 } },
  320: { height: 568, insets: { top: 20, bottom: 0 } },
};

/** Longer than the API client's 8 s timeout, so that an action can wait for that timeout's result. */
const ACTION_TIMEOUT_MS = 20_000;

/** Opens a page in a new browser context with a phone's screen and safe area, in Dublin's zone. */
export async function openPhonePage(
  browser: Browser,
  language: Language,
  width: PhoneWidth,
): Promise<Page> {
  const { height, insets } = SCREENS_BY_WIDTH[width];
  const context = await browser.newContext({
    viewport: { width, height },
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: `${language}-IE`,
    timezoneId: 'Europe/Dublin',
    reducedMotion: 'reduce',
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);

  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
  return page;
}
