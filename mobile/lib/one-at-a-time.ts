/**
 * Runs `work` now or, if it is running, once more afterwards however often it was asked meanwhile.
 * Each call settles with a run that started after it.
 */
export function oneAtATime(work: () => Promise<void>): () => Promise<void> {
  let running: Promise<void> | undefined;
  let rerun: Promise<void> | undefined;

  const start = (): Promise<void> => {
    rerun = undefined;
    running = work().finally(() => (running = undefined));
    return running;
  };

  return () => rerun ?? (running ? (rerun = running.then(start, start)) : start());
}
