import { errorNameOf, type Analytics } from '@stickleaf/types';

/** While `isAllowed` says no, nothing reaches `analytics` at all. */
export function onlyWhenAllowed(analytics: Analytics, isAllowed: () => boolean): Analytics {
  return {
    track(name, count) {
      if (isAllowed()) analytics.track(name, count);
    },
    async trackError(errorName) {
      if (isAllowed()) await analytics.trackError(errorName);
    },
  };
}

/** Counts errors that nothing caught, then lets them take their course. Returns how to stop. */
export function countUncaughtErrors(analytics: Analytics): () => void {
  const usualHandler = ErrorUtils.getGlobalHandler();
  // A fatal error ends the app, so its count is written first.
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    void analytics.trackError(errorNameOf(error)).then(() => usualHandler(error, isFatal));
  });
  return () => ErrorUtils.setGlobalHandler(usualHandler);
}
