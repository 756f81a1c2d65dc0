import { AppState } from 'react-native';
import { parseReminderId, type HeldReminder } from '@memorial/core';
import { navigationRef } from '@/app/routes';
import { createReminderKeeper } from '@/data/reminders/keeper';
import { findRecord } from '@/data/store/find-record';
import type { StoreState } from '@/data/store/record-store';
import { scheduler } from '@/device/scheduler';
import { restartIfZoneChanged } from '@/device/time-zone';
import { choose, confirm } from './dialog';
import { reportFault } from './faults';
import { currentSettings, store } from './records';
import { openSystemSettings } from './system-settings';
import { i18n } from './translation';

const LOOK_AGAIN_MS = 60_000;
const TEST_DELAY_MS = 5000;

export const reminders = createReminderKeeper({
  scheduler,
  store,
  settings: currentSettings,
  channelName: () => i18n.t('reminders.channel'),
  reportFault,
});

/** Lets the system ask where it still will, and otherwise opens the page that holds the switch. */
export async function allowNotifications(): Promise<void> {
  const permission = await scheduler.permission();
  if (permission === 'askable') await scheduler.requestPermission();
  else if (permission !== 'granted')
    await openSystemSettings(permission === 'channelOff' ? 'reminderChannel' : 'notifications');
  await reminders.rebuild();
}

export function sendTestReminder(): Promise<void> {
  const text = { title: i18n.t('reminders.test.title'), body: i18n.t('reminders.test.body') };
  return scheduler.schedule('test', new Date(Date.now() + TEST_DELAY_MS), text);
}

/** When the first person is saved or restored. After that the banner on Home offers it. */
async function explainAndAsk(): Promise<void> {
  await reminders.rebuild();
  if (reminders.status.getState().permission !== 'askable') return;
  const agreed = await confirm({
    title: i18n.t('reminders.ask.title'),
    message: i18n.t('reminders.ask.message', { time: currentSettings().reminderTime }),
    confirm: i18n.t('reminders.ask.next'),
    cancel: i18n.t('reminders.ask.later'),
  });
  if (agreed) await allowNotifications();
}

function onStoreChange({ opened, records }: StoreState, before: StoreState): void {
  const kinds = ['deceased', 'services', 'settings'] as const;
  if (!opened || kinds.every((kind) => records[kind] === before.records[kind])) return;
  void reminders.rebuild();
  if (records.deceased.length && !before.records.deceased.length) {
    explainAndAsk().catch((error: unknown) => reportFault('schedule-failed', error));
  }
}

function openPersonOf(reminderId: string): void {
  const person = findRecord(store.state.getState(), 'deceased', parseReminderId(reminderId)?.deceasedId);
  if (person) navigationRef.navigate('DeceasedDetail', { deceasedId: person.id });
}

async function showInApp({ id, title, body }: HeldReminder): Promise<void> {
  const choices = parseReminderId(id) ? [{ value: 'open', label: i18n.t('reminders.open') }] : [];
  if (await choose({ title, message: body, choices, cancel: i18n.t('common.close') })) openPersonOf(id);
}

// No event tells of a changed clock, zone or permission, or that a reminder has fired and made room for the next.
function lookAgain(): void {
  if (AppState.currentState === 'background') return;
  // Only on Home, where a restart loses nothing that was typed.
  if (navigationRef.getCurrentRoute()?.name === 'Home') void restartIfZoneChanged();
  void reminders.rebuild();
}

export function startReminders(): () => void {
  void reminders.rebuild();
  const timer = setInterval(lookAgain, LOOK_AGAIN_MS);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && lookAgain());
  const stops = [
    store.state.subscribe(onStoreChange),
    scheduler.onOpened(openPersonOf),
    scheduler.onDue?.((reminder) => void showInApp(reminder)),
  ];
  return () => {
    clearInterval(timer);
    foreground.remove();
    stops.forEach((stop) => stop?.());
    reminders.reset();
  };
}
