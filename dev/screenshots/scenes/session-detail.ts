import { listSessionTunesEndpoint } from '@tune-tracker/core/api/insights.ts';
import { getSessionEndpoint } from '@tune-tracker/core/api/sessions.ts';
import type { SessionRow } from '@tune-tracker/server/features/sessions/session-repository.ts';
import { DEMO_PLAYER } from '../../server/demo/demo-players.ts';
import { DEMO_SESSIONS } from '../../server/demo/demo-sessions.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const { anchor, boston, sundayTunes } = DEMO_SESSIONS;

const LONG_CONTENT: Partial<SessionRow> = {
  name: 'Seisiún Mór Chomhaltas Ceoltóirí Iarthar an Chláir for Players of Every Age',
  venueName: 'The Russell Memorial Community and Cultural Centre',
  address: 'Upper Fisher Street, Teergonean, Doolin',
  frequency: 'monthly_weeks',
  weekdays: [2, 5],
  weeksOfMonth: [2, 4],
  cancelledDates: ['2027-01-08'],
  description: `${anchor.description} `.repeat(5),
};

async function openSession(
  { phone, server }: SceneContext,
  changes?: Partial<SessionRow>,
): Promise<void> {
  if (changes) {
    await server.database
      .updateTable('sessions')
      .set(changes)
      .where('id', '=', anchor.id)
      .execute();
  }
  await phone.launchApp(
    `/sessions/${anchor.id}`,
    await server.signInUser({ email: DEMO_PLAYER.email }),
  );
  await phone.waitForText(/\d%/);
}

export const scenes: Scenes = {
  tunes: (context) => openSession(context),
  async regulars(context) {
    await openSession(context);
    await context.phone.pressControl(context.formatMessage('sessions.detail.tab.regulars'), 'tab');
    await context.phone.waitForText(DEMO_PLAYER.displayName);
  },
  async 'nights-guest'({ phone, formatMessage }) {
    await phone.launchApp(`/sessions/${boston.id}`);
    await phone.pressControl(formatMessage('sessions.detail.tab.nights'), 'tab');
    await phone.waitForText(/2026/);
  },
  async 'nights-empty'({ phone, formatMessage }) {
    await phone.launchApp(`/sessions/${sundayTunes.id}`);
    await phone.pressControl(formatMessage('sessions.detail.tab.nights'), 'tab');
    await phone.waitForText(formatMessage('sessions.detail.empty.nights.message'));
  },
  'long-content': (context) => openSession(context, LONG_CONTENT),
  archived: (context) => openSession(context, { archived: true }),
  async dates(context) {
    await openSession(context, { cancelledDates: ['2027-01-21'] });
    await context.phone.pressControl(context.formatMessage('sessions.detail.dates'));
    await context.phone.waitForText(context.formatMessage('sessions.upcoming.reinstate'));
  },
  async leave(context) {
    await openSession(context);
    await context.phone.pressControl(context.formatMessage('sessions.detail.leave'));
    await context.phone.waitForText(context.formatMessage('sessions.detail.leaveMessage'));
  },
  async offline(context) {
    await openSession(context);
    await context.phone.setNetworkState('offline');
    await context.phone.waitForText(context.formatMessage('common.offlineCached'));
  },
  async loading({ phone, formatMessage }) {
    await phone.hangEndpoint(getSessionEndpoint);
    await phone.launchApp(`/sessions/${boston.id}`);
    await phone.waitForControl(formatMessage('common.back'));
  },
  async error({ phone, formatMessage }) {
    await phone.failEndpoint(getSessionEndpoint);
    await phone.launchApp(`/sessions/${boston.id}`);
    await phone.waitForText(formatMessage('common.loadFailed'));
  },
  async 'tunes-error'({ phone, formatMessage }) {
    await phone.failEndpoint(listSessionTunesEndpoint);
    await phone.launchApp(`/sessions/${boston.id}`);
    await phone.waitForText(formatMessage('common.loadFailed'));
  },
  async 'not-found'({ phone, formatMessage }) {
    await phone.launchApp('/sessions/malformed');
    await phone.waitForText(formatMessage('common.notFound'));
  },
};
