import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function ServiceFormScreen(): ReactElement {
  return <Screen title="ServiceForm">{null}</Screen>;
}
