import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { TapShield } from '../controls/tap-shield';
import { Covered } from '../layout/covered';
import { DialogCard } from './dialog-card';
import { feedbackState } from './feedback';
import { Toast } from './toast';

/** Shows the feedback channel's dialogs and toasts over the app. */
export function FeedbackHost({ children }: { children: ReactNode }): ReactNode {
  const dialog = useStore(feedbackState, (state) => state.dialogs[0]);
  return (
    <>
      <Covered when={dialog !== undefined}>{children}</Covered>
      {dialog && <DialogCard key={dialog.title} dialog={dialog} />}
      <Toast />
      <TapShield />
    </>
  );
}
