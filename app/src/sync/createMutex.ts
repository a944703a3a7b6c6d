type RunExclusive = <Result>(task: () => Promise<Result> | Result) => Promise<Result>;

/** Returns a function that runs tasks one at a time, in the order of the calls. */
export function createMutex(): RunExclusive {
  let tail: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = tail.then(task);
    tail = result.catch(() => undefined);
    return result;
  };
}
