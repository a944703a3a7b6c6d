import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import type { SimulatedDevice } from '../SimulatedDevice';
import { ACCEPTED, type ServerObserver } from './ServerObserver';

/** Holds after every step: the row of a saved change is shown, or the change is still on disk. */
export function checkSavedChangesAreKept(device: SimulatedDevice): void {
  for (const tab of device.tabs) {
    const { status, bank } = tab.store.getState();
    if (status !== 'ready') continue;
    for (const { changeId, edit } of device.savedChanges) {
      // A second Setup adopts the first one's family, so its own id never appears.
      if (edit.table === 'families' || bank[edit.table].get(edit.row.id)) continue;
      if (device.dismissedChangeIds.has(changeId) || device.findStoredKey(changeId)) continue;
      assert.fail(`A saved change is missing on ${device.profile.name}: ${JSON.stringify(edit)}`);
    }
  }
}

/** Each saved change was accepted, or else is listed as refused until its user dismisses it. */
export function checkVerdicts(device: SimulatedDevice, { verdicts }: ServerObserver): void {
  for (const tab of device.tabs) {
    const listedIds = new Set(tab.store.getState().refusals.map(({ change }) => change.changeId));
    for (const { changeId } of device.savedChanges) {
      const label = `changeId=${changeId} of ${device.profile.name}`;
      assert.ok(verdicts.has(changeId), `${label} never reached the server`);
      const isShownAsRefused = listedIds.has(changeId) || device.dismissedChangeIds.has(changeId);
      assert.equal(
        isShownAsRefused,
        verdicts.get(changeId) !== ACCEPTED,
        `${label} is shown with the wrong verdict`,
      );
    }
  }
}

function isVisibleToChild(table: string, row, childId: string, tables): boolean {
  if (table === 'families') return true;
  if (table === 'children') return row.id === childId;
  if (table === 'jobs' && row.childId === null) return true;
  const owner = row.accountId
    ? tables.accounts.find((account) => account.id === row.accountId)
    : row;
  return owner.childId === childId;
}

/** Every tab shows exactly the rows that the server holds and its user may see. */
export function checkConvergence(device: SimulatedDevice, tables): void {
  const { name } = device.profile;
  for (const tab of device.tabs) {
    const { status, unsentCount, unreadableCount, bank, actor } = tab.store.getState();
    assert.deepEqual(
      { name, status, unsentCount, unreadableCount },
      { name, status: 'ready', unsentCount: 0, unreadableCount: 0 },
    );

    for (const [table, rows] of Object.entries(tables)) {
      const visibleRows = rows.filter(
        (row) => actor.role !== 'CHILD' || isVisibleToChild(table, row, actor.id, tables),
      );
      assert.equal(
        bank[table].listAll().length,
        visibleRows.length,
        `Wrong row count in table=${table} on ${name}`,
      );
      for (const storedRow of visibleRows) {
        const shownRow = bank[table].get(storedRow.id);
        assert.ok(shownRow, `${name} lacks id=${storedRow.id} of table=${table}`);
        const field = Object.keys(shownRow).find(
          (key) => !isDeepStrictEqual(shownRow[key], storedRow[key]),
        );
        assert.equal(
          field,
          undefined,
          `${name} shows a wrong ${field} for id=${storedRow.id} of table=${table}`,
        );
      }
    }
  }
}
