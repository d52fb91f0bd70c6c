import { sql } from 'drizzle-orm';
import type { Handlers } from '../platform/handlers';
import { sampleAccounts } from '../sample/accounts';

export const statusHandlers = {
  async health(_request, { db }) {
    await db.execute(sql`select`);
    return { status: 'ok' };
  },

  getServerInfo: (_request, { settings }) => ({
    publicUrl: settings.publicUrl,
    tileUrl: settings.tileUrl ?? null,
    imprintUrl: settings.imprintUrl ?? null,
    privacyUrl: settings.privacyUrl ?? null,
    sampleAccounts: settings.mode === 'demo' ? sampleAccounts : [],
  }),
} satisfies Handlers;
