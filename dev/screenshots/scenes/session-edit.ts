import { DEMO_PLAYER } from '../../server/demo/demo-players.ts';
import { DEMO_SESSIONS } from '../../server/demo/demo-sessions.ts';
import type { SceneContext, Scenes } from '../scene.ts';

async function openForm({ phone, server }: SceneContext, sessionId?: string): Promise<void> {
  const path = sessionId === undefined ? '/edit-session' : `/edit-session?sessionId=${sessionId}`;
  await phone.launchApp(path, await server.signInUser({ email: DEMO_PLAYER.email }));
}

/** A select field's accessible name is its label followed by its value. */
function pressSelectField({ phone }: SceneContext, label: string): Promise<void> {
  return phone.pressControl(new RegExp(`^${label}:`));
}

async function searchVenues(context: SceneContext, query: string): Promise<void> {
  await openForm(context);
  await pressSelectField(context, context.formatMessage('sessionEdit.venue.label'));
  await context.phone.enterText(context.formatMessage('sessionEdit.venue.search'), query);
}

async function fillForm(
  context: SceneContext,
  frequency: 'monthly_weeks' | 'fortnightly',
): Promise<void> {
  const { phone, formatMessage, formatWeekday } = context;
  await searchVenues(context, 'anchor');
  await phone.pressControl(/^The Anchor/);
  await phone.enterText(formatMessage('sessionEdit.name.label'), 'Flutes and Whistles');
  await pressSelectField(context, formatMessage('sessionEdit.frequency.label'));
  await phone.pressControl(formatMessage(`sessionEdit.frequency.${frequency}`), 'radio');
  await phone.pressControl(formatWeekday(2), 'checkbox');
}

export const scenes: Scenes = {
  async new(context) {
    await openForm(context);
    await context.phone.waitForText(context.formatMessage('sessionEdit.venue.placeholder'));
  },
  async invalid(context) {
    await openForm(context);
    await context.phone.pressControl(context.formatMessage('sessionEdit.create'));
    await context.phone.waitForText(context.formatMessage('sessionEdit.weekdays.error'));
  },
  async existing(context) {
    await openForm(context, DEMO_SESSIONS.anchor.id);
    await context.phone.waitForText(context.formatMessage('sessionEdit.save'));
  },
  async 'venue-search'(context) {
    await searchVenues(context, 'o');
    await context.phone.waitForText('The Old Forge');
  },
  async pin(context) {
    const { phone, formatMessage } = context;
    await searchVenues(context, 'Kilfenora');
    await phone.pressControl(/Kilfenora/);
    await phone.enterText(formatMessage('sessionEdit.pin.name'), 'The Barn');
  },
  async 'pin-invalid'(context) {
    const { phone, formatMessage } = context;
    await searchVenues(context, '');
    await phone.pressControl(formatMessage('sessionEdit.venue.enterByHand'));
    await phone.pressControl(formatMessage('sessionEdit.pin.confirm'));
    await phone.waitForText(formatMessage('sessionEdit.pin.error'));
  },
  async 'note-invalid'(context) {
    const { phone, formatMessage } = context;
    await openForm(context, DEMO_SESSIONS.anchor.id);
    await pressSelectField(context, formatMessage('sessionEdit.frequency.label'));
    await phone.pressControl(formatMessage('sessionEdit.frequency.other'), 'radio');
    await phone.pressControl(formatMessage('sessionEdit.save'));
    await phone.waitForText(formatMessage('sessionEdit.note.error'));
  },
  async conflict(context) {
    const { phone, formatMessage } = context;
    await fillForm(context, 'monthly_weeks');
    await phone.pressControl(formatMessage('sessionEdit.weeksOfMonth.option.week2'), 'checkbox');
    await phone.pressControl(formatMessage('sessionEdit.weeksOfMonth.option.week4'), 'checkbox');
    await phone.scrollToText(formatMessage('sessionEdit.weekdays.label'));
    await phone.waitForText(formatMessage('sessionEdit.venue.openConflict'));
  },
  async fortnightly(context) {
    await fillForm(context, 'fortnightly');
    await context.phone.pressControl(context.formatDate('2027-01-19', 'short'), 'radio');
  },
  async 'time-zone'(context) {
    await openForm(context, DEMO_SESSIONS.anchor.id);
    await pressSelectField(context, context.formatMessage('sessionEdit.timezone.label'));
    await context.phone.waitForText('Europe / Amsterdam');
  },
  async archive(context) {
    await openForm(context, DEMO_SESSIONS.anchor.id);
    await context.phone.pressControl(context.formatMessage('sessionEdit.archive.action'));
    await context.phone.waitForText(context.formatMessage('sessionEdit.archive.title'));
  },
  async discard(context) {
    const { phone, formatMessage } = context;
    await openForm(context);
    await phone.enterText(formatMessage('sessionEdit.name.label'), 'Flutes and Whistles');
    await phone.pressControl(formatMessage('common.back'));
    await phone.waitForText(formatMessage('sessionEdit.discard.title'));
  },
  async guest({ phone, formatMessage }) {
    await phone.launchApp('/edit-session');
    await phone.waitForText(formatMessage('sessionEdit.guestTitle'));
  },
  async 'not-creator'(context) {
    await openForm(context, DEMO_SESSIONS.boston.id);
    await context.phone.waitForText(context.formatMessage('sessionEdit.notCreatorTitle'));
  },
};
