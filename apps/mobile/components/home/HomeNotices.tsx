import type { ReactElement } from 'react';
import { SetAsideNotice } from './SetAsideNotice';

/** What stands above the list, the most pressing first. Each shows only when it has something to say. */
export function HomeNotices(): ReactElement {
  return (
    <>
      <SetAsideNotice />
    </>
  );
}
