import { account } from './en/account.ts';
import { common } from './en/common.ts';
import { dates } from './en/dates.ts';
import { errors } from './en/errors.ts';
import { insights } from './en/insights.ts';
import { listen } from './en/listen.ts';
import { liveLog } from './en/live-log.ts';
import { music } from './en/music.ts';
import { notation } from './en/notation.ts';
import { sessionEdit } from './en/session-edit.ts';
import { sessions } from './en/sessions.ts';
import { signIn } from './en/sign-in.ts';
import { tunebookSync } from './en/tunebook-sync.ts';
import { tunes } from './en/tunes.ts';

export const ENGLISH_TABLE = {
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
