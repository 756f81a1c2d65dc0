import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import type { Account, Member, Profile, RecordBatch } from '@memorial/core';
import { account } from '@/context/account';
import { answer, calls } from './server';

export const aProfile = (member: Partial<Member> = {}, more: Partial<Account> = {}): Profile => ({
  account: {
    id: 'account-1',
    email: 'hanako@example.com',
    emailConfirmed: true,
    createdAt: '2026-04-01T00:00:00.000Z',
    ...more,
  },
  member: {
    accountId: more.id ?? 'account-1',
    memberNo: '10000001',
    fullName: 'Hanako Yamada',
    reading: 'やまだ はなこ',
    phone: '09012345678',
    birthDate: '1950-04-01',
    consentAt: '2026-04-01T00:00:00.000Z',
    status: 'active',
    ...member,
  },
});

export const syncAnswer = (records: RecordBatch = {}) => ({
  cursor: 'cursor',
  more: false,
  reset: false,
  serverTime: new Date().toISOString(),
  records,
  rejected: [],
});

/** A server that lets this member in, takes every upload and has nothing new. */
export function answerAsMember(profile = aProfile()) {
  answer('POST /auth/login', () => ({ token: 'token-1', ...profile }));
  answer('POST /auth/logout', () => undefined);
  answer('GET /account', () => profile);
  answer('GET /sync', () => syncAnswer());
  answer('PUT /sync', () => syncAnswer());
  answer('GET /media', () => ({ ids: [] }));
  answer('POST /media', (_form, { params: { id } }) => ({ id, url: `/media/${id}` }));
}

/** Signs this phone in, before or after `launchApp`. Script your own answers to the routes above afterwards. */
export async function signedIn(member?: Partial<Member>, more?: Partial<Account>) {
  const profile = aProfile(member, more);
  answerAsMember(profile);
  await act(() => account.signIn({ email: profile.account.email, password: 'a long password' }));
  calls.splice(
    calls.findIndex(({ route }) => route === 'POST /auth/login'),
    1,
  );
  return profile;
}

/** What NetInfo tells the running app. */
export async function setOnline(online: boolean) {
  const [listener] = jest.mocked(NetInfo.addEventListener).mock.lastCall;
  await act(async () => listener({ isConnected: online, isInternetReachable: online }));
}
