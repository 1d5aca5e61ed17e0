import { createStore } from 'zustand/vanilla';

/** What the journal was last searched for. It is never written anywhere. */
export const lastQuery = createStore<string>(() => '');
