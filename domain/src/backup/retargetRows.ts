import { deriveId } from '../bank/deriveId';
import type { Rows } from '../bank/tables';
import type { RowCheckContext } from './checkRestoredRow';

export interface RestoreTarget {
  familyId: string;
  ownerUserId: string;
}

/**
 * Moves a backup's rows to a new family. Ids are unique only within a family, so they stay, and so
 * do the ids derived from them. A member's id is a user id, which may exist on this server: members
 * get new ids and become former members, whose names still appear on their entries.
 */
export function retargetRows(
  rows: Rows,
  { familyId, ownerUserId }: RestoreTarget,
  { hasRow }: RowCheckContext,
): Rows {
  const newIds = new Map<string, string>();
  const getNewMemberId = (id: string) => {
    const newId = newIds.get(id) ?? deriveId('restored-member', familyId, id);
    newIds.set(id, newId);
    return newId;
  };
  return {
    ...rows,
    families: rows.families?.map((family) => ({ ...family, id: familyId, ownerUserId })),
    children: rows.children?.map((child) => ({ ...child, familyId })),
    members: rows.members?.map((member) => ({
      ...member,
      id: getNewMemberId(member.id),
      role: 'PARENT',
      email: null,
      deleted: true,
    })),
    transactions: rows.transactions?.map((row) => ({
      ...row,
      authorId:
        row.authorId && hasRow('members', row.authorId) ? getNewMemberId(row.authorId) : null,
    })),
  };
}
