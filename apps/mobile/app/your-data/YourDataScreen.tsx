import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function YourDataScreen(): ReactElement {
  return <Screen title="YourData">{null}</Screen>;
}
