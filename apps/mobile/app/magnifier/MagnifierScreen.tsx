import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function MagnifierScreen(): ReactElement {
  return <Screen title="Magnifier">{null}</Screen>;
}
