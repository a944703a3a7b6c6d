import { sql } from 'kysely';
import { z } from 'zod';
import type { ServerContext } from '../ServerContext';
import type { Api } from './Api';

export function registerHealthRoute(api: Api, { db }: ServerContext): void {
  api.get(
    '/health',
    {
      config: { access: 'public', rateLimit: false },
      schema: {
        summary: 'Check that the database answers',
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async () => {
      await sql`select 1`.execute(db);
      return { status: 'ok' as const };
    },
  );
}
