import { mergeRows, type Rows } from '@bank/domain/bank/tables';
import type { PullResponse } from '@bank/domain/protocol/sync';
import type { ApiClient } from '../api/createApiClient';
import type { Delta } from './CopyStore';
import { pulledPageSchema } from './rowsSchemas';
import { START_CURSOR } from './segments';
import type { ServerClock } from './ServerClock';

const PARALLEL_PAGE_COUNT = 4;

export interface Pull {
  delta: Delta;
  /** The server's database was restored to a time before `cursor`. */
  wasReset: boolean;
}

function fetchPage(api: ApiClient, since: string): Promise<PullResponse> {
  const query = since === START_CURSOR ? {} : { since };
  return api.request({ method: 'GET', path: '/sync', query, schema: pulledPageSchema });
}

/** Returns the pages in the order of `cursors`. Each waits for the one PARALLEL_PAGE_COUNT before it. */
function fetchPagesInParallel(api: ApiClient, cursors: string[]): Promise<PullResponse[]> {
  const requests: Promise<PullResponse>[] = [];
  for (const since of cursors) {
    const earlierRequest = Promise.resolve(requests[requests.length - PARALLEL_PAGE_COUNT]);
    requests.push(earlierRequest.then(() => fetchPage(api, since)));
  }
  return Promise.all(requests);
}

/** Fetches every page after `cursor`. A page alone is not a consistent state, so none is applied. */
export async function pullDelta(api: ApiClient, clock: ServerClock, cursor: string): Promise<Pull> {
  let pages: Rows[] = [];
  let wasReset = false;
  let to = cursor;
  let hasMore = true;
  while (hasMore) {
    const page = await fetchPage(api, to);
    clock.setServerTime(page.serverTime);
    if (page.reset) pages = [];
    pages.push(page);
    wasReset ||= page.reset;
    to = page.cursor;
    hasMore = page.more;

    // Parallel pages are read in any order, so only the next pull can tell that none is outdated.
    const laterPages = await fetchPagesInParallel(api, page.pageCursors);
    for (const [index, laterPage] of laterPages.entries()) {
      const isContiguous = page.pageCursors[index] === to && !laterPage.reset;
      if (!isContiguous) break;
      pages.push(laterPage);
      to = laterPage.cursor;
    }
  }
  return {
    delta: { from: wasReset ? START_CURSOR : cursor, to, rows: mergeRows(pages) },
    wasReset,
  };
}
