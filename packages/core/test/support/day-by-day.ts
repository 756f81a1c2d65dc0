// The rules once more, as slowly and plainly as they can be put: look at every day in turn.
// Nothing here uses the code under test.

const DAY_MS = 86_400_000;

export const daysLater = (date, days) => new Date(Date.parse(date) + days * DAY_MS).toISOString().slice(0, 10);

function kindOfDay(deathDate, date) {
  if (date.slice(0, 7) <= deathDate.slice(0, 7)) return undefined;
  const [day, deathDay] = [date.slice(8), deathDate.slice(8)];
  const isTheDay = day === deathDay || (day < deathDay && day >= '28' && daysLater(date, 1).endsWith('-01'));
  if (!isTheDay) return undefined;
  return date.slice(5, 7) === deathDate.slice(5, 7) ? 'anniversary' : 'monthly';
}

export function slowMemorialDays(deathDate, from, to) {
  const days = [];
  for (let date = from; date <= to; date = daysLater(date, 1)) {
    const kind = kindOfDay(deathDate, date);
    if (kind) days.push({ kind, date });
  }
  return days;
}

/** Every reminder after `now` up to the day `to`, or the first `most` of them. */
export function slowReminders({ people, services, settings, now }, to, most = Infinity) {
  const serviceDays = new Set(
    services
      .filter(({ deleted, status }) => settings.servicesOn && !deleted && status === 'planned')
      .flatMap(({ deceasedId, date, leadDays }) => [deceasedId + date, deceasedId + daysLater(date, -leadDays)]),
  );
  const remembered = people.filter(({ deleted }) => !deleted).sort((a, b) => (a.id < b.id ? -1 : 1));
  const reminders = [];
  for (let date = now.date; date <= to && reminders.length < most; date = daysLater(date, 1)) {
    if (date === now.date && settings.reminderTime <= now.time) continue;
    for (const { id, deathDate } of remembered) {
      if (settings[`${kindOfDay(deathDate, date)}On`] || serviceDays.has(id + date)) {
        reminders.push({ deceasedId: id, date, time: settings.reminderTime });
      }
    }
  }
  return reminders.slice(0, most);
}
