import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function NotifyEmailsScreen(): ReactElement {
  return <Screen title="NotifyEmails">{null}</Screen>;
}
