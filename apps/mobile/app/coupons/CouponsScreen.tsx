import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function CouponsScreen(): ReactElement {
  return <Screen title="Coupons">{null}</Screen>;
}
