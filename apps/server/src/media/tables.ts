import { pgTable, primaryKey, uuid } from 'drizzle-orm/pg-core';
import { ownedByAccount } from '../accounts/tables';
import { bytes, instant } from '../db/columns';

export const photos = pgTable(
  'photos',
  {
    accountId: ownedByAccount(),
    id: uuid('id').notNull(),
    jpeg: bytes('jpeg').notNull(),
    /** Set while no record shows the photo. */
    unusedSince: instant('unused_since'),
  },
  (table) => [primaryKey({ columns: [table.accountId, table.id] })],
);
