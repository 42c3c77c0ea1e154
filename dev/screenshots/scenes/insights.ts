import {
  getLearnNextEndpoint,
  getTuneStatisticsEndpoint,
} from '@tune-tracker/core/api/insights.ts';
import { DEMO_PLAYER } from '../../server/demo/demo-players.ts';
import { DEMO_SESSIONS } from '../../server/demo/demo-sessions.ts';
import { getDemoTuneId } from '../../server/demo/seed-demo-catalog.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const TUNE_PATH = `/tunes/${getDemoTuneId('The Kesh')}`;

async function launchAsDemoPlayer({ phone, server }: SceneContext, path: string): Promise<void> {
  await phone.launchApp(path, await server.signInUser({ email: DEMO_PLAYER.email }));
}

async function scrollToStatistics({ phone, formatMessage }: SceneContext): Promise<void> {
  await phone.scrollToText(formatMessage('insights.atYourSessions'));
}

async function openLearnNext(context: SceneContext, query = ''): Promise<void> {
  await launchAsDemoPlayer(context, `/learn-next${query}`);
  await context.phone.waitForText(context.formatMessage('insights.learnNext.heading'));
}

export const scenes: Scenes = {
  async tune(context) {
    await launchAsDemoPlayer(context, TUNE_PATH);
    await scrollToStatistics(context);
  },
  async 'tune-guest'(context) {
    await context.phone.launchApp(TUNE_PATH);
    await scrollToStatistics(context);
  },
  async 'tune-not-played'(context) {
    await context.phone.launchApp(TUNE_PATH, await context.server.signInUser());
    await scrollToStatistics(context);
  },
  async 'tune-error'(context) {
    await context.phone.failEndpoint(getTuneStatisticsEndpoint);
    await launchAsDemoPlayer(context, TUNE_PATH);
    await scrollToStatistics(context);
  },
  'learn-next': openLearnNext,
  'learn-next-session': (context) =>
    openLearnNext(context, `?sessionId=${DEMO_SESSIONS.anchor.id}`),
  async 'learn-next-session-sheet'(context) {
    await openLearnNext(context);
    await context.phone.pressControl(context.formatMessage('insights.learnNext.allSessions'));
    await context.phone.waitForText(context.formatMessage('insights.learnNext.chooseSession'));
  },
  async 'learn-next-offline'(context) {
    await openLearnNext(context);
    await context.phone.setNetworkState('offline');
    await context.phone.waitForText(context.formatMessage('common.offlineCached'));
  },
  async 'learn-next-loading'(context) {
    await context.phone.hangEndpoint(getLearnNextEndpoint);
    await launchAsDemoPlayer(context, '/learn-next');
    await context.phone.waitForText(context.formatMessage('insights.learnNext.allSessions'));
  },
  async 'learn-next-error'(context) {
    await context.phone.failEndpoint(getLearnNextEndpoint);
    await launchAsDemoPlayer(context, '/learn-next');
    await context.phone.waitForText(context.formatMessage('common.loadFailed'));
  },
  async 'learn-next-guest'({ phone, formatMessage }) {
    await phone.launchApp('/learn-next');
    await phone.waitForText(formatMessage('insights.learnNext.guestTitle'));
  },
  async 'learn-next-no-sessions'({ phone, server, formatMessage }) {
    await phone.launchApp('/learn-next', await server.signInUser());
    await phone.waitForText(formatMessage('insights.learnNext.noSessionsTitle'));
  },
  async 'learn-next-too-few-plays'(context) {
    await launchAsDemoPlayer(context, `/learn-next?sessionId=${DEMO_SESSIONS.sundayTunes.id}`);
    await context.phone.waitForText(context.formatMessage('insights.learnNext.tooFewPlaysTitle'));
  },
};
