import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/hooks/useAction';
import { PillButton } from './PillButton';

/** It holds the busy state itself, so that the whole form is not drawn again while it saves. */
export function SaveButton({ onSave }: { onSave(): Promise<unknown> }): ReactElement {
  const { t } = useTranslation();
  const [save, saving] = useAction(onSave);
  return <PillButton label={t('common.save')} busy={saving} onPress={save} />;
}
