import { MAX_ITEMS_PER_PAGE, StorageFullError, UnfinishedChangeError } from '@stickleaf/types';
import { showProblem, showToast } from '../feedback/feedback';

export function tellSaveFailed(error: unknown): void {
  if (error instanceof StorageFullError) {
    showProblem(
      'Not enough space',
      'This phone has less than 50 MB free, so that wasn’t saved. Free some space and try again.',
    );
  } else {
    showProblem(
      'That couldn’t be saved',
      'The phone’s storage didn’t take the change. Your journal is as it was, so please try again.',
    );
  }
}

/** For a `catch`: tells of a change that stands despite a failed write, and rethrows the rest. */
export function acceptUnfinished(error: unknown): undefined {
  if (!(error instanceof UnfinishedChangeError)) throw error;
  showProblem(
    'Saving didn’t finish',
    'The phone’s storage had a problem. Your change is kept, and Stickleaf will finish it the next time it opens.',
  );
}

export function tellReadFailed(): void {
  showProblem(
    'Part of the journal didn’t open',
    'The phone’s storage didn’t answer. Nothing was changed, so please try again.',
  );
}

export function tellSetAside(): void {
  showProblem(
    'Something was damaged',
    'A part of the journal couldn’t be read, so it was set aside on this phone. The rest is safe.',
  );
}

export function tellPageFull(): void {
  showProblem(
    'This page is full',
    `A page holds ${MAX_ITEMS_PER_PAGE} items. Remove one to make room for another.`,
  );
}

export const FUTURE_DAY_NOTE = 'This page can’t be written yet';

export function tellFutureDay(): void {
  showToast(FUTURE_DAY_NOTE);
}
