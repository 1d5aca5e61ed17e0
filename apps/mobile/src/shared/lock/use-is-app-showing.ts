import { createContext, use } from 'react';
import { useIsAppInFront } from '../navigation/use-is-app-in-front';

/** Whether the lock hides the app, which stays mounted beneath it. */
export const ConcealedContext = createContext(false);

/** In front, and not behind the lock. The camera and the sensors run only then. */
export function useIsAppShowing(): boolean {
  const concealed = use(ConcealedContext);
  return useIsAppInFront() && !concealed;
}
