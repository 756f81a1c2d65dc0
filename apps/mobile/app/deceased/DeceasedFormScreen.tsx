import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function DeceasedFormScreen(): ReactElement {
  return <Screen title="DeceasedForm">{null}</Screen>;
}
