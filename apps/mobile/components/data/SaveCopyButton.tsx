import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PillButton, type ButtonLook } from '@/components/button/PillButton';
import { saveCopy } from '@/context/backup';
import { useAction } from '@/hooks/useAction';

export function SaveCopyButton({ look }: { look?: ButtonLook }): ReactElement {
  const { t } = useTranslation();
  const [save, saving] = useAction(saveCopy, () => t('backup.saveFailed'));
  return <PillButton label={t('backup.save')} look={look} busy={saving} onPress={save} />;
}
