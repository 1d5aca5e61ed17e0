import type { InTurn } from '../create-turns';

/** Few enough records that neither the screen nor a save waits long for one turn. */
const RECORDS_PER_TURN = 40;

/** For a `catch` on tidying that the journal reads correctly without, and that is tried again. */
export const leaveForLater = (): void => undefined;

/** Works through a long list a turn at a time, so that other tasks can come between. */
export async function inManyTurns<T, Result>(
  inTurn: InTurn,
  items: readonly T[],
  work: (batch: T[]) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += RECORDS_PER_TURN) {
    results.push(await inTurn(() => work(items.slice(start, start + RECORDS_PER_TURN))));
  }
  return results;
}
