import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { store } from '@/context/records';
import { goTo, launchApp, stored, tap, type } from './app';

export const returnToApp = () =>
  act(async () =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')),
  );

export const records = () => store.state.getState().records;
export const shows = (words: string | RegExp) => expect(screen.queryAllByText(words)).not.toHaveLength(0);
export const lacks = (words: string | RegExp) => expect(screen.queryAllByText(words)).toHaveLength(0);

export const TARO = { name: 'Taro Yamada', deathDate: '2024-01-31' };

export async function fillInPerson(deathDate = TARO.deathDate) {
  await goTo('DeceasedForm');
  await type('Name (required)', TARO.name);
  await type('Death date (required)', deathDate);
}

/** Launches the app on the Detail of one person with these services. */
export async function openPerson(fields = {}, services: object[] = []) {
  const deceasedId = await stored('deceased', { ...TARO, ...fields });
  for (const service of services) await stored('services', { deceasedId, title: 'Gathering', ...service });
  await launchApp();
  await goTo('DeceasedDetail', { deceasedId });
  return deceasedId;
}

export const save = () => tap('Save');
