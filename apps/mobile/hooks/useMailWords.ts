import { useTranslation } from 'react-i18next';
import { formatDay, formatMoment, japanClock, LATE_EDIT_MINUTES, localClock } from '@memorial/core';
import type { Tone } from '@/components/text/Words';
import { needsAttention, type MailState, type MailSummary } from '@/data/mail/service-mail';
import { useProfile } from './useProfile';
import { useLanguage } from './useSettings';

const SENDING_MS = 2 * 60_000;

export interface MailLine {
  text: string;
  tone: Tone;
}

interface MailWords {
  /** One message to one address. */
  stateLine(message: MailState): MailLine;
  /** A service's e-mail as a whole. */
  summaryLines(summary: MailSummary): MailLine[];
}

export function useMailWords(now: Date): MailWords {
  const { t } = useTranslation();
  const language = useLanguage();
  const profile = useProfile();
  const overdueBy = ({ at }: MailState): number => now.getTime() - Date.parse(at);

  /** In Japan time, which is said in so many words where the phone keeps another. */
  function moment(at: string, nameZone = localClock(now).time !== japanClock(now).time): string {
    const clock = japanClock(new Date(at));
    const thisYear = clock.date.slice(0, 4) === japanClock(now).date.slice(0, 4);
    const words = thisYear ? formatMoment(clock, language) : formatDay(clock.date, language, clock.time);
    return nameZone ? t('mail.japanTime', { moment: words }) : words;
  }

  function waitingText(message: MailState): string {
    const { id, cause } = message;
    const at = moment(message.at);
    if (cause === 'suspended' || cause === 'daily_limit') return t(`mail.state.${cause}`, { at });
    if (!profile || (!id && cause === 'late_edit')) return t('mail.state.unsynced');
    if (overdueBy(message) < 0) return t('mail.state.waiting', { at });
    return t(overdueBy(message) < SENDING_MS ? 'mail.state.sending' : 'mail.state.overdue', { at });
  }

  function stateText(message: MailState): string {
    const { state, cause } = message;
    const at = moment(message.at);
    if (state === 'waiting') return waitingText(message);
    if (state === 'retrying') return t(`mail.state.${cause === 'deferred' ? cause : 'relay_unavailable'}`, { at });
    if (state === 'failed') return t(`mail.state.${cause === 'address_refused' ? cause : 'message_refused'}`);
    return t(`mail.state.${state}`, { at });
  }

  function nextTexts(next: MailState): string[] {
    if (!profile) return [t('mail.summary.signedOut')];
    if (next.cause === 'suspended' || profile.member.status === 'suspended') return [t('mail.summary.suspended')];
    if (next.cause === 'daily_limit') {
      return [t('mail.summary.limited'), ...(profile.account.emailConfirmed ? [] : [t('mail.summary.limitLifts')])];
    }
    const late = next.cause === 'late_edit';
    const minutes = LATE_EDIT_MINUTES;
    if (late && !next.id) return [t('mail.summary.lateUnsynced', { minutes })];
    if (overdueBy(next) >= 0 && overdueBy(next) < SENDING_MS) return [t('mail.summary.sending')];
    return [
      t('mail.summary.due', { at: moment(next.at, true) }),
      ...(late ? [t('mail.summary.late', { minutes })] : []),
    ];
  }

  return {
    stateLine: (message) => ({
      text: stateText(message),
      tone: needsAttention(message) ? 'error' : message.state.startsWith('sent') ? 'good' : 'secondary',
    }),
    summaryLines({ sent, troubled, next }) {
      const lines: MailLine[] = (next ? nextTexts(next) : []).map((text) => ({ text, tone: 'secondary' }));
      if (troubled) lines.unshift({ text: t('mail.summary.troubled', { count: troubled }), tone: 'error' });
      if (sent) lines.unshift({ text: t('mail.summary.sent', { count: sent }), tone: 'good' });
      return lines;
    },
  };
}
