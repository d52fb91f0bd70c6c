import { customType } from 'drizzle-orm/pg-core';
import type { Instant } from './clock';

/** Ids and hashes. They sort by byte, so order and paging are the same on every database. */
export const key = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });

export const instant = customType<{ data: Instant; driverData: string }>({
  dataType: () => 'timestamp (3) with time zone',
  fromDriver: (value) => new Date(value).toISOString(),
});

export const bytes = customType<{ data: Uint8Array }>({ dataType: () => 'bytea' });
