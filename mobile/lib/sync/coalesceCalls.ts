/**
 * Runs operation for one key at a time. All calls that arrive during a run share one further run, so a burst of events
 * costs two requests, and the last one starts after the last event.
 */
export function coalesceCalls<Key>(operation: (key: Key) => Promise<void>): (key: Key) => Promise<void> {
  const activeRuns = new Map<Key, Promise<void>>();
  const waitingRuns = new Map<Key, Promise<void>>();

  function startRun(key: Key): Promise<void> {
    waitingRuns.delete(key);
    const run = operation(key).finally(() => activeRuns.delete(key));
    activeRuns.set(key, run);
    return run;
  }

  return (key) => {
    const waitingRun = waitingRuns.get(key);
    if (waitingRun) return waitingRun;
    const activeRun = activeRuns.get(key);
    if (!activeRun) return startRun(key);
    const nextRun = activeRun.catch(() => undefined).then(() => startRun(key));
    waitingRuns.set(key, nextRun);
    return nextRun;
  };
}
