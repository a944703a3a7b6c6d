import type { Actor } from './actor';

/** The owner removes any other member, and any other member may leave. The owner cannot leave. */
export function canRemoveMember(actor: Actor, member: Actor): boolean {
  return member.role === 'PARENT' && (actor.role === 'OWNER' || actor.id === member.id);
}

/** Listing or signing out another member's device counts as managing members. */
export function canManageDevice(actor: Actor, deviceActor: Actor): boolean {
  if (actor.role !== 'PARENT') return actor.role === 'OWNER';
  return deviceActor.role === 'CHILD' || deviceActor.id === actor.id;
}
