import { randomUUID } from 'node:crypto';
import { faultReportSchema } from '@memorial/core';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { ApiFailure, createApiClient } from '@/data/api/client';
import { describeError } from '@/data/diagnostics/describe-error';
import { MOST_REPORTS } from '@/data/diagnostics/report-log';
import { createReporter } from '@/data/diagnostics/reporter';
import { startTestServer, type TestServer } from '../../testing/server';

const DAY_MS = 86_400_000;
const HASH = '0123456789abcdef0123456789abcdef';

const onAndroid = (offset: number) => `    at save (address at index.android.bundle:1:${offset})`;
const thrownAt = (offset: number, message = 'Yamada') =>
  Object.assign(new TypeError(message), { stack: `TypeError: ${message}\n${onAndroid(offset)}` });

describe('what a report says of an error', () => {
  it.each([
    ['Hermes on Android', `Error: Yamada\n${onAndroid(47)}\n    at apply (native)`, 'main:1:47'],
    ['Hermes on iOS', "Error: Yamada\n    at f (address at /var/Yamada's/App.app/main.jsbundle:1:47)", 'main:1:47'],
    ['Chromium', `Error: Yamada\n    at Object.Yamada (https://a.test/Yamada/index-${HASH}.js:8:47)`, `${HASH}:8:47`],
    ['Safari', `Yamada@https://a.test/index-${HASH}.js:8:47\nmap@[native code]`, `${HASH}:8:47`],
  ])('keeps only the positions of a stack from %s', (_engine, stack, frame) => {
    const foreign = '\n    at https://a.test/?name=Yamada:1:2\n    at f (chrome-extension://abc/Yamada.js:1:2)';
    expect(describeError({ name: 'Error', message: 'Yamada', stack: stack + foreign })).toEqual({
      errorClass: 'Error',
      refusal: null,
      frames: [frame],
    });
  });

  it('takes nothing from a message, however much it looks like a stack', () => {
    const line = fc.oneof(fc.string({ unit: 'grapheme' }), fc.nat().map(onAndroid), fc.constant('TypeError: '));
    fc.assert(
      fc.property(fc.array(line), (lines) => {
        expect(describeError(thrownAt(47, lines.join('\n'))).frames).toEqual(['main:1:47']);
      }),
      { seed: 5, numRuns: 500 },
    );
  });

  it('names only the classes and refusals that are listed', () => {
    expect(describeError(new (class Yamada extends Error {})()).errorClass).toBe('Error');
    expect(describeError(Object.assign(new Error(), { name: 'Yamada' })).errorClass).toBe('Other');
    expect(describeError('Yamada')).toEqual({ errorClass: 'Other', refusal: null, frames: [] });
    expect(describeError(new ApiFailure('storage_full')).refusal).toBe('storage_full');
    expect(describeError(new ApiFailure('Yamada' as never)).refusal).toBeNull();
  });
});

describe('the reporter', () => {
  let server: TestServer;
  beforeAll(async () => {
    server = await startTestServer();
  });
  afterAll(() => server.close());

  function newPhone(appVersion = '1.0.0') {
    const phone = { text: null as string | null, online: true, diskFull: false, now: Date.now(), posts: 0 };
    const api = createApiClient({
      baseUrl: server.url,
      session: { token: async () => undefined, refused: async () => {} },
    });
    api.interceptors.request.use((request) => {
      if (!phone.online) throw new ApiFailure('offline');
      phone.posts++;
      return request;
    });
    const file = {
      read: () => phone.text,
      write(text: string) {
        if (phone.diskFull) throw new Error('No space left');
        phone.text = text;
      },
    };
    function launch() {
      const build = { appVersion, os: 'android', osVersion: '14' } as const;
      const reporter = createReporter({ file, api, build, newId: randomUUID, now: () => phone.now });
      reporter.open();
      async function arrived() {
        await reporter.send();
        const query = 'select * from fault_reports where install_id = $1 order by received_at';
        return server.sql(query, [reporter.log.getState().installId]);
      }
      return { ...reporter, arrived };
    }
    return Object.assign(phone, { launch, api });
  }

  it('has saved a fatal error before it returns, and sends it at the next launch', async () => {
    const phone = Object.assign(newPhone(), { online: false });
    const dying = phone.launch();
    dying.noteScreen('Home');
    dying.noteScreen('Yamada');
    dying.noteScreen('DeceasedForm');
    dying.report('fatal-error', thrownAt(47));

    const next = Object.assign(newPhone(), { text: phone.text }).launch();
    expect(await next.arrived()).toMatchObject([
      {
        code: 'fatal-error',
        frames: ['main:1:47'],
        screen: 'DeceasedForm',
        trail: ['launch', 'Home', 'Other', 'DeceasedForm'],
      },
    ]);
    expect(next.log.getState()).toMatchObject({ waiting: [], sent: dying.log.getState().waiting });
  });

  it('tells of a cause once a day, through a loop and through restarts', async () => {
    const phone = newPhone();
    for (let launch = 0; launch < 5; launch++) {
      const reporter = phone.launch();
      for (let turn = 0; turn < 200; turn++) reporter.report('render-error', thrownAt(47, `turn ${turn}`));
      await reporter.send();
    }
    expect(phone.posts).toBe(1);

    phone.now += DAY_MS;
    const reporter = phone.launch();
    reporter.report('render-error', thrownAt(47));
    expect(await reporter.arrived()).toHaveLength(2);
  });

  it('bounds a day of different faults, and the queue of a phone that stays offline', async () => {
    const phone = Object.assign(newPhone(), { online: false });
    const reporter = phone.launch();
    for (let fault = 0; fault < 300; fault++) {
      if (fault % 100 === 0) phone.now += DAY_MS;
      reporter.report('uncaught-error', thrownAt(fault));
    }
    await reporter.send();

    phone.online = true;
    const arrived = await reporter.arrived();
    expect(arrived).toHaveLength(MOST_REPORTS);
    expect(arrived.map(({ frames }) => frames)).toContainEqual(['main:1:200']);
  });

  it('takes being offline and ordinary refusals for no fault, and tells of one error once', async () => {
    const reporter = newPhone().launch();
    for (const code of ['offline', 'wrong_password', 'email_taken', 'already_registered'] as const) {
      reporter.report('action-failed', new ApiFailure(code));
    }
    reporter.report('sync-failed', new ApiFailure('offline'));
    reporter.report('upload-failed', new ApiFailure('storage_full'));
    const diskFull = thrownAt(47);
    reporter.report('storage-write-failed', diskFull);
    reporter.report('action-failed', diskFull);

    expect((await reporter.arrived()).map(({ code }) => code).sort()).toEqual([
      'storage-write-failed',
      'upload-failed',
    ]);
  });

  it('drops the queue when it is turned off, and stays off', async () => {
    const phone = Object.assign(newPhone(), { online: false });
    const reporter = phone.launch();
    reporter.report('sync-failed');
    await reporter.send();
    reporter.setSending(false);

    phone.online = true;
    const next = phone.launch();
    next.report('fatal-error', thrownAt(47));
    await next.send();
    next.setSending(true);
    await next.send();
    expect(phone.posts).toBe(0);
  });

  it('still reports a full disk, but does not pretend to have saved a choice', async () => {
    const reporter = Object.assign(newPhone(), { diskFull: true }).launch();
    reporter.report('storage-write-failed', thrownAt(47));
    expect(await reporter.arrived()).toHaveLength(1);
    expect(() => reporter.setSending(false)).toThrow();
  });

  it('goes on after a report that the server refuses', async () => {
    const phone = newPhone();
    phone.api.interceptors.request.use((request) =>
      request.data.code === 'sync-failed' ? { ...request, data: { from: 'a newer app' } } : request,
    );
    const reporter = phone.launch();
    reporter.report('sync-failed');
    reporter.report('schedule-failed');
    expect(await reporter.arrived()).toMatchObject([{ code: 'schedule-failed' }]);
  });

  it('never throws, and never makes a report that the server would refuse, whatever was thrown or stored', () => {
    const hostile = new Proxy({}, { get: () => expect.fail('Yamada') });
    const thrown = fc.oneof(fc.anything(), fc.record({ name: fc.anything(), stack: fc.string() }));
    fc.assert(
      fc.property(thrown, fc.oneof(fc.string(), fc.json()), (error, text) => {
        const reporter = Object.assign(newPhone(), { online: false, text }).launch();
        reporter.report('unhandled-rejection', hostile);
        reporter.report('uncaught-error', error);
        expect(faultReportSchema.parse(reporter.log.getState().waiting.at(-1)).code).toBe('uncaught-error');
      }),
      { seed: 5, numRuns: 200 },
    );
  });
});
