import type { Bank } from '../bank/bank';
import { getChildLedger, listChildren } from '../bank/queries';
import { decideChange } from '../changes/decideChange';
import { createDraft, type Draft, stageRows } from '../changes/draft';
import { isRefusal, type Refusal } from '../changes/refusal';
import type { ChangeContext } from '../changes/tableRule';
import { pickUnusedColour } from '../family/childColours';
import { findChildByName } from '../family/childName';
import { groupBy } from '../groupBy';
import type { Account, AccountType } from '../ledger/account';
import type { ImportProblem } from '../protocol/imports';
import type { AccountEntry, FileEntry } from './fileEntry';
import { getExcerpt, indexLabels, normaliseLabel } from './sheet';

const TYPES_BY_LABEL = indexLabels<AccountType>({
  EVERYDAY: 'everyday, spend, spending, current, checking',
  SAVINGS: 'savings, saving, save',
});

export interface ImportContext extends ChangeContext {
  createId: () => string;
}

type Routing =
  { ok: true; draft: Draft; entries: AccountEntry[] } | { ok: false; problem: ImportProblem };

function refuseRouting(line: number | null, message: string, option?: 'accountId'): Routing {
  return { ok: false, problem: { line, message, option } };
}

function addChild(draft: Draft, name: string, context: ImportContext): Draft | Refusal {
  const { createId, nowMs } = context;

  const row = {
    id: createId(),
    updatedAt: new Date(nowMs).toISOString(),
    name,
    colour: pickUnusedColour(listChildren(draft.bank)),
    everydayAccountId: createId(),
    savingsAccountId: createId(),
  };
  const added = decideChange(draft.bank, { changeId: createId(), table: 'children', row }, context);
  return isRefusal(added) ? added : stageRows(draft, added.rows);
}

/** Maps each distinct value of `field` to its normalised label. */
function indexNames(entries: readonly FileEntry[], field: 'childName' | 'accountName') {
  const names = new Set(entries.map((entry) => entry[field]));
  return new Map([...names].map((name) => [name, normaliseLabel(name)]));
}

function hasOneLabel(labelsByName: ReadonlyMap<string, string>): boolean {
  return new Set(labelsByName.values()).size === 1;
}

/**
 * Gives each entry its account. A row that names a child goes to that child, who is added when
 * missing. `chosen` takes a file about one unnamed or unknown child.
 */
export function routeEntries(
  bank: Bank,
  entries: readonly FileEntry[],
  chosen: Account | undefined,
  context: ImportContext,
): Routing {
  const accountLabels = indexNames(entries, 'accountName');
  const hasOneAccount = hasOneLabel(accountLabels);
  const hasOneChild = hasOneLabel(indexNames(entries, 'childName'));
  const routed: AccountEntry[] = [];
  let draft = createDraft(bank);

  for (const [name, childEntries] of groupBy(entries, (entry) => entry.childName)) {
    const firstLine = childEntries[0]?.line ?? null;
    const isKnown = findChildByName(draft.bank, name) !== undefined;
    const usesChosen = chosen !== undefined && hasOneChild && !isKnown;
    if (!isKnown && !usesChosen && name !== '') {
      const added = addChild(draft, name, context);
      if (isRefusal(added)) {
        const message = `The child "${getExcerpt(name)}" cannot be added. ${added.message}`;
        return refuseRouting(firstLine, message);
      }
      draft = added;
    }
    const childId = usesChosen ? chosen.childId : findChildByName(draft.bank, name)?.id;
    if (!childId && !hasOneChild) return refuseRouting(firstLine, 'The child is missing');

    for (const entry of childEntries) {
      const namedType = TYPES_BY_LABEL.get(accountLabels.get(entry.accountName) ?? '');
      const type = hasOneAccount && (usesChosen || !namedType) ? chosen?.type : namedType;
      if (!childId || (!type && hasOneAccount)) {
        return refuseRouting(null, 'Choose the account for these entries', 'accountId');
      }
      if (!type) {
        const message = `The account "${getExcerpt(entry.accountName)}" is neither Everyday nor Savings. Leave out that column to put every row in one account`;
        return refuseRouting(entry.line, message);
      }
      // The spread comes last: V8 is several times slower when fields are added after one.
      routed.push({ accountId: getChildLedger(draft.bank, childId, type).account.id, ...entry });
    }
  }
  return { ok: true, draft, entries: routed };
}
