export const LIMITS = {
  nameLength: 100,
  venueLength: 200,
  notesLength: 5000,
  leadDays: 30,
  people: 500,
  servicesPerPerson: 100,
  addressesPerPerson: 10,
  treeMembers: 300,
  parents: 2,
  pendingReminders: 60,
  photoBytes: 10 * 1024 * 1024,
  syncRecords: 500,
  syncBytes: 8 * 1024 * 1024,
} as const;

export const EARLIEST_DATE = '1000-01-01';
export const LATEST_DATE = '2999-12-31';
export const DEFAULT_LEAD_DAYS = 7;
