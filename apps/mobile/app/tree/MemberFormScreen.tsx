import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function MemberFormScreen(): ReactElement {
  return <Screen title="MemberForm">{null}</Screen>;
}
