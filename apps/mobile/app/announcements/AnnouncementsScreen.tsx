import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function AnnouncementsScreen(): ReactElement {
  return <Screen title="Announcements">{null}</Screen>;
}
