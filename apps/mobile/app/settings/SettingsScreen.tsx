import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function SettingsScreen(): ReactElement {
  return <Screen title="Settings">{null}</Screen>;
}
