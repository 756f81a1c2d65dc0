import type { ThrottleRule } from '../http/throttle';

/** Generous, because a mobile carrier puts many phones behind one address. */
export const TRIES_PER_NETWORK_ADDRESS: ThrottleRule = { name: 'network', limit: 2000, minutes: 10 };

/** Counted by e-mail address, whether or not it has an account. */
export const TRIES_PER_EMAIL = {
  password: { name: 'password', limit: 10, minutes: 15 },
  resetMail: { name: 'reset-mail', limit: 5, minutes: 60 },
  resetCode: { name: 'reset-code', limit: 10, minutes: 60 },
  confirmationMail: { name: 'confirmation-mail', limit: 5, minutes: 60 },
} satisfies Record<string, ThrottleRule>;
