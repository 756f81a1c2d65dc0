import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/Screen';

export function QrScanScreen(): ReactElement {
  return <Screen title="QrScan">{null}</Screen>;
}
