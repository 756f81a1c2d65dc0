import { createHash, randomUUID } from 'node:crypto';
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
  return { name, address, publicUrl: publicUrl.replace(/\/+$/, '') };
}

const stopLink = (company: Company, id: string): string => `${company.publicUrl}${STOP_PATH}/${id}`;

/** The same on a resend, so that a mailbox that did get the first copy can drop the second. */
const messageKey = (id: string): string => createHash('sha256').update(id).digest('hex').slice(0, 32);

/** One whole message, as nodemailer takes it. */
export function messageOptions(company: Company, letter: Letter, to: Recipient, now: Date): MailComposerOptions {
  const { facts } = letter;
  const link = stopLink(company, to.id);
  const { subject, text } = serviceMessage(facts, link);
  return {
    from: { name: company.name, address: company.address },
    replyTo: facts.replyable ? { name: singleLine(facts.senderName), address: letter.ownerAddress } : undefined,
    to: to.address,
    messageId: `<${messageKey(to.id)}@${company.address.split('@').pop()}>`,
    subject,
    text: { content: text.replaceAll('\n', '\r\n'), contentTransferEncoding: 'base64' },
    headers: {
      'List-Unsubscribe': { prepared: true, value: `<${link}>` },
      'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
      'Auto-Submitted': 'auto-generated',
    },
    attachments: [
      {
        filename: 'memorial-service.ics',
        contentType: 'text/calendar; charset=utf-8; method=PUBLISH',
        content: serviceAttachment(facts, letter.revision, now),
      },
    ],
  };
}

// Random, so that no typed text can be taken for one of the places to fill.
const BLANK: Recipient = { id: randomUUID(), address: `${randomUUID()}@blank.invalid` };
const BLANK_KEY = messageKey(BLANK.id);
const BLANK_TEXT = randomUUID();
const PLACES = new RegExp(`(${BLANK.address}|${BLANK.id}|${BLANK_KEY}|${encode(BLANK_TEXT).replaceAll('+', '\\+')})`);

/**
 * Building MIME is most of a message's cost, and a letter's copies differ only in the address, the id and the stop
 * link. So nodemailer builds it once for a blank recipient, and each copy fills in those places.
 */
export async function composeLetter(company: Company, letter: Letter, now: Date): Promise<(to: Recipient) => string> {
  const options = messageOptions(company, letter, BLANK, now);
  const text = options.text as { content: string };
  const built = await new MailComposer({ ...options, text: { ...text, content: BLANK_TEXT } }).compile().build();
  const pieces = built.toString().split(PLACES);

  const fill = (place: string, to: Recipient): string => {
    if (place === BLANK.address) return to.address;
    if (place === BLANK.id) return to.id;
    if (place === BLANK_KEY) return messageKey(to.id);
    return wrap(encode(text.content.replace(BLANK.id, to.id)));
  };
  return (to) => pieces.map((piece, index) => (index % 2 ? fill(piece, to) : piece)).join('');
}
