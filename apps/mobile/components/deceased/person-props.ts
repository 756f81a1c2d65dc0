import type { CalendarDate, Deceased, MemorialService } from '@memorial/core';

/** What each section of Detail works from. */
export interface PersonProps {
  person: Deceased;
  /** This person's only. */
  services: MemorialService[];
  today: CalendarDate;
}
