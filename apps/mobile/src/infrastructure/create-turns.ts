/** Runs a task once all those handed in before it have ended. */
export type InTurn = <T>(task: () => Promise<T>) => Promise<T>;

const forget = (): void => undefined;

export function createTurns(): InTurn {
  let last: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = last.then(task);
    last = result.then(forget, forget);
    return result;
  };
}
