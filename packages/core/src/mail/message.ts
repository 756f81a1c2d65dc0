import type { MailedService, MailKind } from '../api/mail';
import { calendarFile, formatDate, formatDateInFull, formatDay, serviceTitle } from '../calendar';
import type { Language } from '../language';
import { MAIL_WORDING } from './wording';

/** All that a message may tell. Private notes are not among it. */
export interface MailFacts {
  kind: MailKind;
  language: Language;
  senderName: string;
  person: { name: string };
  service: MailedService;
  /** When a moved service was to be held. */
  previous?: Pick<MailedService, 'date' | 'time'> | null;
  /** Whether a reply reaches the sender, which it does once their own address is confirmed. */
  replyable: boolean;
}

interface ServiceMessage {
  subject: string;
  text: string;
}

/** Typed text cannot start a header or pose as another line of the message. */
export const singleLine = (text: string): string => text.replace(/[\p{Cc}\u2028\u2029]+/gu, ' ');

const namesIn = ({
  senderName,
  person,
  service,
  language,
}: MailFacts): Record<'sender' | 'person' | 'title', string> => ({
  sender: singleLine(senderName),
  person: singleLine(person.name),
  title: singleLine(serviceTitle(service, language)),
});

/** The one template, for the preview and for sending. The stop link is the text's last line. */
export function serviceMessage(facts: MailFacts, stopLink: string): ServiceMessage {
  const { kind, language, service, previous } = facts;
  const wording = MAIL_WORDING[language];
  const { labels } = wording;
  const names = namesIn(facts);
  const dayChanged = previous && (previous.date !== service.date || (previous.time ?? '') !== (service.time ?? ''));
  const details: [string, string | false | null | undefined][] = [
    [labels.person, names.person],
    [labels.service, names.title],
    [labels.date, formatDateInFull(service.date, language)],
    [labels.time, service.time && wording.time(service.time)],
    [labels.venue, service.venue && singleLine(service.venue)],
    [labels.previous, kind === 'moved' && dayChanged && formatDay(previous.date, language, previous.time)],
  ];
  const paragraphs = [
    [wording.greeting],
    [wording.opening[kind](names)],
    details.flatMap(([label, value]) => (value ? wording.row(label, value) : [])),
    [wording.closing[kind]],
    [wording.signature(names.sender)],
    [
      '----',
      wording.attachment[kind],
      wording.origin(names.sender),
      (facts.replyable ? wording.reply : wording.noReply)(names.sender),
      wording.stop(names.sender),
      stopLink,
    ],
  ];
  const day = formatDate(service.date, language);
  return {
    subject: wording.subject[kind](wording.occasion(names)) + (language === 'ja' ? `（${day}）` : ` (${day})`),
    text: `${paragraphs.map((lines) => lines.join('\n')).join('\n\n')}\n`,
  };
}

/** The message's attachment. Its UID comes from the service's id, so a notice updates the invitation's entry. */
export function serviceAttachment(facts: MailFacts, revision: number, now: Date): string {
  const { id, date, time, venue } = facts.service;
  const wording = MAIL_WORDING[facts.language];
  const occasion = wording.occasion(namesIn(facts));
  const cancelled = facts.kind === 'cancelled';
  const title = cancelled ? wording.cancelled(occasion) : occasion;
  return calendarFile([{ id, title, date, time, venue: venue && singleLine(venue), revision, cancelled }], now);
}
