import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { colors, tw } from '@/constants/theme';

export function Spinner(): ReactElement {
  const { t } = useTranslation();
  return <ActivityIndicator size="large" color={colors.link} aria-label={t('common.loading')} style={tw`grow p-8`} />;
}
