import { createStore } from 'zustand/vanilla';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** A word that the user must type, in any case, before confirming. */
  typedWord?: string;
}

/** A dialog with no `confirmLabel` only informs. */
export interface Dialog extends Omit<Question, 'confirmLabel'> {
  confirmLabel?: string;
  answer(confirmed: boolean): void;
}

interface FeedbackState {
  toast: { message: string } | null;
  dialogs: readonly Dialog[];
}

/** The one channel for everything the app says or asks. `FeedbackHost` shows it. */
export const feedbackState = createStore<FeedbackState>(() => ({ toast: null, dialogs: [] }));

function enqueue(content: Omit<Dialog, 'answer'>): Promise<boolean> {
  return new Promise((resolve) => {
    const dialog: Dialog = {
      ...content,
      answer(confirmed) {
        feedbackState.setState(({ dialogs }) => ({
          dialogs: dialogs.filter((other) => other !== dialog),
        }));
        resolve(confirmed);
      },
    };
    feedbackState.setState(({ dialogs }) => ({ dialogs: [...dialogs, dialog] }));
  });
}

/** A brief note that fades by itself. */
export function showToast(message: string): void {
  feedbackState.setState({ toast: { message } });
}

/** Something the user must not miss. It stays until dismissed, and is not shown twice at once. */
export function showProblem(title: string, message: string): void {
  const { dialogs } = feedbackState.getState();
  if (!dialogs.some((dialog) => dialog.title === title)) void enqueue({ title, message });
}

export function askToConfirm(question: Question): Promise<boolean> {
  return enqueue(question);
}
