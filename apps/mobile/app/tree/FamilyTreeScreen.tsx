import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function FamilyTreeScreen(): ReactElement {
  return <Screen title="FamilyTree">{null}</Screen>;
}
