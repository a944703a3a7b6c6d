import { findFamily } from '@bank/domain/bank/queries';
import type { Actor } from '@bank/domain/family/actor';
import { filterVisibleBank } from '@bank/domain/family/visibility';
import type { ReplicaView } from '../sync/Replica';
import type { SessionRecord } from './sessionRecord';

/** What a signed-in session reports. */
export interface SessionData {
  view: ReplicaView;
  /** In the family's time zone, by the server's clock. */
  today: string;
  preferences: ReadonlySet<string>;
  isOnline: boolean;
}

export interface EngineInputs extends SessionData {
  phase: 'loading' | 'storageFailed' | 'newerData' | 'signedOut' | 'signedIn';
  record: SessionRecord;
}

/** `fetching` lasts from signing in until the first complete pull. */
export type SessionStatus =
  Exclude<EngineInputs['phase'], 'signedIn'> | 'fetching' | 'noFamily' | 'ready';

/** All that screens can read. Under the child lock it holds only that child's data. */
export interface EngineState extends ReplicaView, Omit<EngineInputs, 'phase' | 'view'> {
  status: SessionStatus;
  actor: Actor | null;
}

function getStatus({ phase, view }: EngineInputs): SessionStatus {
  if (phase !== 'signedIn') return phase;
  if (!view.hasCopy) return 'fetching';
  return findFamily(view.bank) ? 'ready' : 'noFamily';
}

function getActor({ record: { identity, lockedChildId }, view }: EngineInputs): Actor | null {
  if (lockedChildId !== null) return { id: lockedChildId, role: 'CHILD' };
  if (!identity) return null;
  // Joining a family changes the role that the sign-in reported.
  const { id, role } = identity.actor;
  return { id, role: view.bank.members.get(id)?.role ?? role };
}

function restrictView(view: ReplicaView, childId: string): ReplicaView {
  return {
    ...view,
    bank: filterVisibleBank(view.bank, { id: childId, role: 'CHILD' }),
    refusals: view.refusals.filter(({ actor }) => actor.id === childId),
  };
}

/** Returns the part of the state that depends on `changed`, so that the rest keeps its identity. */
export function deriveState(
  inputs: EngineInputs,
  changed: Partial<EngineInputs>,
): Partial<EngineState> {
  const { phase, view, ...rest } = changed;
  return phase || view || changed.record ? createState(inputs) : rest;
}

export function createState(inputs: EngineInputs): EngineState {
  const { view, record, today, preferences, isOnline } = inputs;
  const visibleView =
    record.lockedChildId === null ? view : restrictView(view, record.lockedChildId);
  return {
    ...visibleView,
    record,
    today,
    preferences,
    isOnline,
    status: getStatus(inputs),
    actor: getActor(inputs),
  };
}
