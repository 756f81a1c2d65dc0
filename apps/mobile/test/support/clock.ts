const TIMERS = ['setTimeout', 'setInterval', 'setImmediate', 'clearTimeout', 'clearInterval', 'clearImmediate'];
const OTHERS = ['nextTick', 'queueMicrotask', 'hrtime', 'performance', 'requestAnimationFrame', 'cancelAnimationFrame'];

/** Sets the phone's wall clock, such as `2027-01-06T12:00`. Timers stay real. */
export const setClock = (time: string) =>
  jest.useFakeTimers({ now: new Date(time), doNotFake: [...TIMERS, ...OTHERS] });

beforeEach(() => setClock('2027-01-06T12:00'));
afterEach(() => jest.useRealTimers());
