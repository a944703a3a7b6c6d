import { mergeRows, type Rows } from '@bank/domain/bank/tables';
import type { ApiClient } from '../api/createApiClient';
import type { Delta } from './CopyStore';
import { pulledPageSchema } from './rowsSchemas';
import { START_CURSOR } from './segments';
import type { ServerClock } from './ServerClock';

export interface Pull {
  delta: Delta;
  /** The server's database was restored to a time before `cursor`. */
  wasReset: boolean;
}

/** Fetches every page after `cursor`. A page alone is not a consistent state, so none is applied. */
export async function pullDelta(api: ApiClient, clock: ServerClock, cursor: string): Promise<Pull> {
  let pages: Rows[] = [];
  let wasReset = false;
  let to = cursor;
  let hasMore = true;
  while (hasMore) {
    const query = to === START_CURSOR ? {} : { since: to };
    const page = await api.request({
      method: 'GET',
      path: '/sync',
      query,
      schema: pulledPageSchema,
    });
    clock.setServerTime(page.serverTime);
    if (page.reset) pages = [];
    pages.push(page);
    wasReset ||= page.reset;
    to = page.cursor;
    hasMore = page.more;
  }
  return {
    delta: { from: wasReset ? START_CURSOR : cursor, to, rows: mergeRows(pages) },
    wasReset,
  };
}
