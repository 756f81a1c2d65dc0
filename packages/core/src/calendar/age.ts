import { dateParts, type CalendarDate } from './dates';

export interface AgeAtDeath {
  /** Completed years (満年齢). */
  completed: number;
  /** 数え年: one at birth, and one more each New Year's Day. */
  counted: number;
}

export function ageAtDeath(birthDate: CalendarDate, deathDate: CalendarDate): AgeAtDeath {
  const years = dateParts(deathDate).year - dateParts(birthDate).year;
  const reachedBirthday = deathDate.slice(5) >= birthDate.slice(5);
  return { completed: reachedBirthday ? years : years - 1, counted: years + 1 };
}
