import type { ReactElement } from 'react';
import { MailTroubleNotice } from '@/components/mail/MailTroubleNotice';
import { SetAsideNotice } from './SetAsideNotice';

/** What stands above the list, the most pressing first. Each shows only when it has something to say. */
export function HomeNotices(): ReactElement {
  return (
    <>
      <MailTroubleNotice />
      <SetAsideNotice />
    </>
  );
}
