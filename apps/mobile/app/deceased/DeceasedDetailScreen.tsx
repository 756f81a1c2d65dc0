import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function DeceasedDetailScreen(): ReactElement {
  return <Screen title="DeceasedDetail">{null}</Screen>;
}
