export type SerialExecutor = <Result>(operation: () => Promise<Result>) => Promise<Result>;

/** Returns a function that starts each operation only after all earlier ones have settled. */
export function createSerialExecutor(): SerialExecutor {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => {});
    return result;
  };
}
