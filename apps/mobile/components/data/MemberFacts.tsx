import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate, localClock, type Profile } from '@memorial/core';
import { FactRow } from '@/components/item/FactRow';
import { Section } from '@/components/layout/Section';
import { useLanguage } from '@/hooks/useSettings';

export function MemberFacts({ profile: { account, member } }: { profile: Profile }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const facts = [
    ['fullName', member.fullName],
    ['reading', member.reading],
    ['birthDate', formatDate(member.birthDate, language)],
    ['phone', member.phone],
    ['email', account.email],
    ['memberNo', member.memberNo],
    ['consentAt', formatDate(localClock(new Date(member.consentAt)).date, language)],
    ['accountId', account.id],
  ] as const;
  return (
    <Section title={t('yourData.details.title')}>
      {facts.map(([name, value]) => (
        <FactRow key={name} label={t(`yourData.details.${name}`)} value={value} />
      ))}
    </Section>
  );
}
