import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { serviceAttachment, serviceMessage, singleLine, type MailFacts } from '@memorial/core';
import addressparser from 'nodemailer/lib/addressparser';
import { encode, wrap } from 'nodemailer/lib/base64';
import MailComposer, { type MailComposerOptions } from 'nodemailer/lib/mail-composer';

export const STOP_PATH = '/mail/stop';

/** What all the addresses of one service, or of one notice, are sent alike. */
export interface Letter {
  facts: MailFacts;
  ownerAddress: string;
  revision: number;
}

export interface Company {
  name: string;
  address: string;
  publicUrl: string;
}

export interface Recipient {
  /** The delivery's id, which is also the secret of its stop link. */
  id: string;
  address: string;
}

export function companyOf(mailFrom: string, publicUrl: string): Company {
  const { name = '', address = '' } = addressparser(mailFrom, { flatten: true })[0] ?? {};
  return { name, address, publicUrl };
}

const stopLink = (company: Company, id: string): string => `${company.publicUrl}${STOP_PATH}/${id}`;

/** The same on a resend, so that a mailbox that did get the first copy can drop the second. */
const messageKey = (id: string): string => createHash('sha256').update(id).digest('hex').slice(0, 32);

interface Content {
  subject: string;
  text: string;
  calendar: string;
}

export function contentOf(company: Company, { facts, revision }: Letter, to: Recipient, now: Date): Content {
  const { subject, text } = serviceMessage(facts, stopLink(company, to.id));
  return { subject, text: text.replaceAll('\n', '\r\n'), calendar: serviceAttachment(facts, revision, now) };
}

// Every part is base64, which cannot hold a boundary, so one serves all messages.
const BOUNDARY = randomBytes(8).toString('hex');

const bodyOptions = ({ text, calendar }: Omit<Content, 'subject'>): MailComposerOptions => ({
  baseBoundary: BOUNDARY,
  text: { content: text, contentTransferEncoding: 'base64' },
  attachments: [
    {
      filename: 'memorial-service.ics',
      contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
      content: calendar,
    },
  ],
});

/** One whole message, as nodemailer takes it. */
export function messageOptions(company: Company, letter: Letter, to: Recipient, content: Content): MailComposerOptions {
  const { facts } = letter;
  return {
    from: { name: company.name, address: company.address },
    replyTo: facts.replyable ? { name: singleLine(facts.senderName), address: letter.ownerAddress } : undefined,
    to: to.address,
    messageId: `<${messageKey(to.id)}@${company.address.split('@').pop()}>`,
    subject: content.subject,
    headers: {
      'List-Unsubscribe': { prepared: true, value: `<${stopLink(company, to.id)}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
    ...bodyOptions(content),
  };
}

// Random, so that no typed text can be taken for one of the places to fill.
const BLANK: Recipient = { id: randomUUID(), address: `${randomUUID()}@blank.invalid` };
const BLANK_KEY = messageKey(BLANK.id);
const BLANK_PART = randomUUID();

const blankMessage = await new MailComposer(bodyOptions({ text: BLANK_PART, calendar: BLANK_PART })).compile().build();
const [BEFORE_TEXT, BEFORE_CALENDAR, END] = `${blankMessage.subarray(blankMessage.indexOf('\r\n\r\n'))}`.split(
  encode(BLANK_PART),
);

/**
 * Building MIME is most of a message's cost. So nodemailer builds the frame around the two parts once, and the
 * headers once a letter, for a blank recipient. Each copy fills in its address, its id and its stop link.
 */
export function composeLetter(company: Company, letter: Letter, now: Date): (to: Recipient) => string {
  const content = contentOf(company, letter, BLANK, now);
  const headers = new MailComposer(messageOptions(company, letter, BLANK, content)).compile().buildHeaders();
  const afterText = BEFORE_CALENDAR + wrap(encode(content.calendar)) + END;
  return ({ id, address }) =>
    headers
      .replace(BLANK.id, id)
      .replace(BLANK_KEY, messageKey(id))
      .replace(BLANK.address, () => address) +
    BEFORE_TEXT +
    wrap(encode(content.text.replace(BLANK.id, id))) +
    afterText;
}
