export type FamilyQueue = <Result>(
  familyId: string,
  task: () => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that runs one family's tasks one at a time. Writes then wait for a busy family
 * in memory; waiting in PostgreSQL, they could take every pooled connection from other families.
 */
export function createFamilyQueue(): FamilyQueue {
  const lastTasks = new Map<string, Promise<unknown>>();

  return async (familyId, task) => {
    const result = lastTasks.get(familyId)?.then(task, task) ?? task();
    lastTasks.set(familyId, result);
    try {
      return await result;
    } finally {
      if (lastTasks.get(familyId) === result) lastTasks.delete(familyId);
    }
  };
}
