import { searchSessionsEndpoint } from '@tune-tracker/core/api/sessions.ts';
import { DEMO_PLAYER } from '../../server/demo/demo-players.ts';
import { DEMO_SESSIONS } from '../../server/demo/demo-sessions.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const SLIGO = { lat: 54.27, lng: -8.47 };

async function openSessions({ phone, server }: SceneContext): Promise<void> {
  await phone.launchApp('/sessions', await server.signInUser({ email: DEMO_PLAYER.email }));
  await phone.waitForText(DEMO_SESSIONS.anchor.name);
  await phone.waitForText(/\d%/);
}

async function openEmptyArea({ phone, formatMessage }: SceneContext): Promise<void> {
  await phone.updateDevice({ positionResult: { status: 'found', coordinates: SLIGO } });
  await phone.launchApp('/sessions');
  await phone.waitForText(formatMessage('sessions.empty.widenRadius'));
}

export const scenes: Scenes = {
  list: openSessions,
  async 'list-guest'({ phone }) {
    await phone.launchApp('/sessions');
    await phone.waitForText(DEMO_SESSIONS.anchor.name);
  },
  async 'list-later'(context) {
    await openSessions(context);
    await context.phone.scrollList(new RegExp(DEMO_SESSIONS.lateSession.name), 2000);
    await context.phone.waitForText(DEMO_SESSIONS.pier.note);
  },
  async loading({ phone, formatMessage }) {
    await phone.hangEndpoint(searchSessionsEndpoint);
    await phone.launchApp('/sessions');
    await phone.waitForText(formatMessage('sessions.nearYou'));
  },
  async error({ phone, formatMessage }) {
    await phone.failEndpoint(searchSessionsEndpoint);
    await phone.launchApp('/sessions');
    await phone.waitForText(formatMessage('common.loadFailed'));
  },
  async offline(context) {
    await openSessions(context);
    await context.phone.waitForText(context.formatMessage('insights.noNights'));
    await context.phone.setNetworkState('offline');
    await context.phone.waitForText(context.formatMessage('common.offlineCached'));
  },
  empty: openEmptyArea,
  async 'empty-widest'(context) {
    await openEmptyArea(context);
    await context.phone.pressControl(context.formatMessage('sessions.empty.widenRadius'));
    await context.phone.waitForText(context.formatMessage('sessions.empty.openNearest'));
  },
  async map(context) {
    await openSessions(context);
    await context.phone.pressControl(context.formatMessage('sessions.view.map'), 'tab');
    await context.phone.pressControl(new RegExp(DEMO_SESSIONS.anchor.name));
    await context.phone.waitForText(DEMO_SESSIONS.fiddleClub.name);
  },
  async own({ phone, server, formatMessage }) {
    const [creator] = DEMO_SESSIONS.boston.regulars;
    await phone.launchApp('/sessions', await server.signInUser({ email: creator.email }));
    await phone.pressControl(formatMessage('sessions.view.own'), 'tab');
    await phone.waitForText(DEMO_SESSIONS.galway.name);
  },
  async 'own-empty'({ phone, server, formatMessage }) {
    await phone.launchApp('/sessions', await server.signInUser());
    await phone.pressControl(formatMessage('sessions.view.own'), 'tab');
    await phone.waitForText(formatMessage('sessions.empty.ownTitle'));
  },
  async radius(context) {
    await openSessions(context);
    await context.phone.pressControl(
      context.formatMessage('sessions.radiusValue', { distance: '25 km' }),
    );
    await context.phone.waitForText('50 km');
  },
  async 'town-sheet'(context) {
    const { phone, formatMessage } = context;
    await openSessions(context);
    await phone.pressControl(formatMessage('sessions.nearYou'));
    await phone.enterText(formatMessage('sessions.location.searchTown'), 'Li');
    await phone.waitForText('Liscannor');
  },
  async 'location-not-asked'({ phone, formatMessage }) {
    await phone.updateDevice({ locationPermission: 'undetermined' });
    await phone.launchApp('/sessions');
    await phone.waitForText(formatMessage('sessions.location.undetermined.title'));
  },
  async 'location-denied'(context) {
    await context.phone.updateDevice({ locationPermission: 'blocked' });
    await openSessions(context);
  },
  async 'location-off'({ phone, formatMessage }) {
    await phone.updateDevice({ positionResult: { status: 'servicesOff' } });
    await phone.launchApp('/sessions');
    await phone.waitForText(formatMessage('sessions.location.servicesOff.title'));
  },
  async 'location-no-fix'({ phone, formatMessage }) {
    await phone.updateDevice({ positionResult: { status: 'noFix' } });
    await phone.launchApp('/sessions');
    await phone.waitForText(formatMessage('sessions.location.noFix.title'));
  },
  async 'town-not-found'({ phone, formatMessage }) {
    await phone.updateDevice({ locationPermission: 'blocked' });
    await phone.launchApp('/sessions');
    await phone.enterText(formatMessage('sessions.location.searchTown'), 'Tír na nÓg');
    await phone.waitForText(formatMessage('sessions.places.noResultsHint'));
  },
};
