import { pgTable } from 'drizzle-orm/pg-core';
import { instant } from '../platform/columns';

/** Has a row in a database that was filled with sample data. No request can add or remove it. */
export const sampleData = pgTable('sample_data', { seededAt: instant().primaryKey() });
