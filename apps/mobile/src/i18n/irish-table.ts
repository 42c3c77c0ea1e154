import type { ENGLISH_TABLE } from './english-table.ts';
import { account } from './ga/account.ts';
import { common } from './ga/common.ts';
import { dates } from './ga/dates.ts';
import { errors } from './ga/errors.ts';
import { insights } from './ga/insights.ts';
import { listen } from './ga/listen.ts';
import { liveLog } from './ga/live-log.ts';
import { music } from './ga/music.ts';
import { notation } from './ga/notation.ts';
import { sessionEdit } from './ga/session-edit.ts';
import { sessions } from './ga/sessions.ts';
import { signIn } from './ga/sign-in.ts';
import { tunebookSync } from './ga/tunebook-sync.ts';
import { tunes } from './ga/tunes.ts';
import type { IrishStrings } from './irish-strings.ts';

/** Model-written, and not yet reviewed by a fluent speaker. */
export const IRISH_TABLE: IrishStrings<typeof ENGLISH_TABLE> = {
  account,
  common,
  dates,
  errors,
  insights,
  listen,
  liveLog,
  music,
  notation,
  sessionEdit,
  sessions,
  signIn,
  tunebookSync,
  tunes,
};
