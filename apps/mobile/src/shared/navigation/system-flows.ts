import { createStore } from 'zustand/vanilla';

/** How many system screens that the app itself opened are showing. The lock spares them. */
export const openSystemFlows = createStore<number>(() => 0);

/** Wraps a call that shows system UI, such as the picker or a permission prompt. */
export async function inSystemFlow<T>(flow: () => Promise<T>): Promise<T> {
  openSystemFlows.setState((count) => count + 1);
  try {
    return await flow();
  } finally {
    openSystemFlows.setState((count) => count - 1);
  }
}
