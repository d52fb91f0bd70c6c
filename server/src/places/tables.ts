import { doublePrecision, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

/** House-level points from `nahstelle addresses import`. Names are stored as their keys, not as spelt. */
export const addresses = pgTable(
  'addresses',
  {
    street: text('street').notNull(),
    /** A short geohash, so that one town's Hauptstraße is found without reading all the others. */
    cell: text('cell').notNull(),
    /** Empty where the file has none, as is `postcode`. */
    town: text('town').notNull(),
    postcode: text('postcode').notNull(),
    number: integer('number').notNull(),
    suffix: text('suffix').notNull(),
    lat: doublePrecision('lat').notNull(),
    lng: doublePrecision('lng').notNull(),
  },
  (table) => [
    primaryKey({
      name: 'addresses_pkey',
      columns: [table.street, table.cell, table.town, table.postcode, table.number, table.suffix],
    }),
  ]
);

export type AddressRow = typeof addresses.$inferSelect;

/** About 20 by 25 km. */
export const ADDRESS_CELL_LENGTH = 4;
