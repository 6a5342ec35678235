/** Returns a function that starts each task after the previous one has succeeded or failed. */
export function createSequentialRunner(): (task: () => Promise<void>) => Promise<void> {
  let latestRun = Promise.resolve();
  return (task) => {
    latestRun = latestRun.then(task, task);
    return latestRun;
  };
}
