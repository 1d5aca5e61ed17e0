import { acceptUnfinished, tellSaveFailed } from './journal-notices';

/** Follows the saves of changes that are already on screen. Each save writes all of its subject. */
export interface OptimisticSaves<Subject> {
  /** Gives whether the change was kept. If not, it has been taken back and the user told. */
  follow(subject: Subject, write: Promise<void>, takeBack: () => void): Promise<boolean>;
  /** The last save of this subject that is still under way. */
  underWay(subject: Subject): Promise<boolean> | undefined;
}

interface Save {
  kept: Promise<boolean>;
  takeBack: () => void;
  next?: Save;
}

export function createOptimisticSaves<Subject>(): OptimisticSaves<Subject> {
  const latest = new Map<Subject, Save>();
  return {
    underWay: (subject) => latest.get(subject)?.kept,
    follow(subject, write, takeBack) {
      function succeed(): boolean {
        if (!save.next) latest.delete(subject);
        return true;
      }
      function fail(error: unknown): boolean | Promise<boolean> {
        if (save.next) {
          // The next save carries this change too, so the two stand or fall together.
          save.next.takeBack = save.takeBack;
          return save.next.kept;
        }
        latest.delete(subject);
        save.takeBack();
        tellSaveFailed(error);
        return false;
      }
      const save: Save = { takeBack, kept: write.catch(acceptUnfinished).then(succeed, fail) };
      const previous = latest.get(subject);
      if (previous) previous.next = save;
      latest.set(subject, save);
      return save.kept;
    },
  };
}
