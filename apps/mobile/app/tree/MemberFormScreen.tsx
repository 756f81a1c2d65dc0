import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScreenProps } from '@/app/routes';
import { AfterFirstFrame } from '@/components/layout/AfterFirstFrame';
import { Screen } from '@/components/layout/Screen';
import { MemberForm } from '@/components/tree/MemberForm';

export function MemberFormScreen({ route: { params } }: ScreenProps<'MemberForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t(params.memberId ? 'tree.form.editTitle' : 'tree.form.addTitle')}>
      <AfterFirstFrame>
        <MemberForm {...params} />
      </AfterFirstFrame>
    </Screen>
  );
}
