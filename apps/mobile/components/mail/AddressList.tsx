import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS, type NotifyEmail } from '@memorial/core';
import { Notice } from '@/components/item/Notice';
import { Panel } from '@/components/layout/Panel';
import { RuledList } from '@/components/layout/RuledList';
import type { AddressMail } from '@/data/mail/service-mail';
import { useMailWords, type MailLine } from '@/hooks/useMailWords';
import { AddressRow } from './AddressRow';
import { ResendButton } from './ResendButton';

interface Props {
  addresses: AddressMail[];
  excess: NotifyEmail[];
  now: Date;
}

export function AddressList({ addresses, excess, now }: Props): ReactElement {
  const { t } = useTranslation();
  const { stateLine } = useMailWords(now);

  function linesFor({ invitation, notice }: AddressMail): MailLine[] {
    const lines = invitation ? [stateLine(invitation)] : [];
    if (!notice || notice.kind === 'invitation') return lines;
    const { text, tone } = stateLine(notice);
    return [...lines, { text: t(`mail.noticeState.${notice.kind}`, { state: text }), tone }];
  }

  function excessLine({ address }: NotifyEmail): MailLine {
    return addresses.some(({ row }) => row.address === address)
      ? { text: t('notify.excess.repeated'), tone: 'secondary' }
      : { text: t('notify.excess.overLimit', { limit: LIMITS.addressesPerPerson }), tone: 'error' };
  }

  return (
    <>
      {excess.length > 0 && (
        <Notice trouble title={t('notify.excess.title')} message={t('notify.excess.message')}>
          {excess.map((row) => (
            <AddressRow key={row.id} row={row} lines={[excessLine(row)]} />
          ))}
        </Notice>
      )}
      <Panel>
        <RuledList>
          {addresses.map((entry) => (
            <AddressRow
              key={entry.row.id}
              row={entry.row}
              copies={excess.filter(({ address }) => address === entry.row.address)}
              lines={linesFor(entry)}
            >
              {entry.resendable && <ResendButton delivery={entry.resendable} />}
            </AddressRow>
          ))}
        </RuledList>
      </Panel>
    </>
  );
}
