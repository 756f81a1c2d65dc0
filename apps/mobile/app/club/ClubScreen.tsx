import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function ClubScreen(): ReactElement {
  return <Screen title="Club">{null}</Screen>;
}
