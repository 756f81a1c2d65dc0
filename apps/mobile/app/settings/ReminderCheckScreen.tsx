import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function ReminderCheckScreen(): ReactElement {
  return <Screen title="ReminderCheck">{null}</Screen>;
}
