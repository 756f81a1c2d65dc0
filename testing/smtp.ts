import { once } from 'node:events';
import type { AddressInfo, Socket } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer, type SMTPServerOptions, type SMTPServerSession } from 'smtp-server';

type ReceivedMail = ParsedMail & { recipient: string; raw: string; secure: boolean };

/** An SMTP reply code, a cut link, or silence. After the body, `cut` and `hang` still keep the message. */
export type Fault = number | 'cut' | 'hang';
export type Step = 'sender' | 'recipient' | 'body';

export interface SmtpSink {
  /** For SMTP_URL, with the login if one is required. */
  url: string;
  port: number;
  messages: ReceivedMail[];
  /** Asked at each step of each message. It may take its time, and answers nothing to let the step pass. */
  fault?: (step: Step, address: string) => Fault | undefined | void | Promise<Fault | undefined | void>;
  /** The most connections that were open at once. */
  peakConnections: number;
  to(address: string): ReceivedMail[];
  /** Waits until the address has `count` messages, and gives the last of them. */
  waitFor(address: string, count?: number, timeoutMs?: number): Promise<ReceivedMail>;
  close(): Promise<void>;
}

export interface SmtpSinkOptions extends SMTPServerOptions {
  port?: number;
  login?: { user: string; pass: string };
  /** Offer STARTTLS, with smtp-server's self-signed certificate. */
  startTls?: boolean;
}

const refusal = (responseCode: number) => Object.assign(new Error('Refused by the test relay'), { responseCode });

/** A real SMTP server on loopback that keeps what it receives. */
export async function startSmtpSink({ port = 0, login, startTls, ...rest }: SmtpSinkOptions = {}): Promise<SmtpSink> {
  const sockets = new Map<number | undefined, Socket>();

  async function answer(
    step: Step,
    address: string,
    session: SMTPServerSession,
    reply: (error?: Error) => void,
    keep?: () => void,
  ) {
    const fault = await sink.fault?.(step, address);
    if (typeof fault === 'number') return reply(refusal(fault));
    keep?.();
    if (fault === 'cut') sockets.get(session.remotePort)?.destroy();
    else if (fault !== 'hang') reply();
  }

  const server = new SMTPServer({
    authOptional: !login,
    allowInsecureAuth: true,
    disabledCommands: startTls ? [] : ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    greetingDelay: 0,
    onAuth: ({ username, password }, _session, reply) =>
      !login || (username === login.user && password === login.pass)
        ? reply(null, { user: username })
        : reply(refusal(535)),
    onMailFrom: ({ address }, session, reply) => void answer('sender', address, session, reply),
    onRcptTo: ({ address }, session, reply) => void answer('recipient', address, session, reply),
    async onData(stream, session, reply) {
      const recipients = session.envelope.rcptTo.map(({ address }) => address);
      const raw = await buffer(stream).catch(() => undefined);
      if (!raw) return;
      const parsed = await simpleParser(raw, { skipTextToHtml: true });
      const copies = recipients.map((recipient) => ({ ...parsed, recipient, raw: `${raw}`, secure: session.secure }));
      await answer('body', recipients.join(), session, reply, () => sink.messages.push(...copies));
    },
    ...rest,
  });
  // Clients that vanish mid-message are part of the tests.
  server.on('error', () => {});
  server.server.on('connection', (socket: Socket) => {
    const { remotePort } = socket;
    sockets.set(remotePort, socket.setNoDelay());
    sink.peakConnections = Math.max(sink.peakConnections, sockets.size);
    socket.on('close', () => sockets.delete(remotePort));
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  const bound = (server.server.address() as AddressInfo).port;
  const sink: SmtpSink = {
    url: `${rest.secure ? 'smtps' : 'smtp'}://${login ? `${login.user}:${login.pass}@` : ''}127.0.0.1:${bound}`,
    port: bound,
    messages: [],
    peakConnections: 0,
    to: (address) => sink.messages.filter(({ recipient }) => recipient === address),
    async waitFor(address, count = 1, timeoutMs = 45_000) {
      for (const end = Date.now() + timeoutMs; Date.now() < end; await sleep(20)) {
        const message = sink.to(address)[count - 1];
        if (message) return message;
      }
      throw new Error(`Message ${count} to ${address} did not arrive.`);
    },
    close() {
      for (const socket of sockets.values()) socket.destroy();
      return new Promise((resolve) => server.close(resolve));
    },
  };
  return sink;
}
