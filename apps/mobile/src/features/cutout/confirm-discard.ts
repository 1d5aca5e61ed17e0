import { askToConfirm } from '../../shared/feedback/feedback';

/** Runs an action that would throw touch-ups away, asking first if there are any. */
export async function confirmDiscard(hasTouchUps: boolean, action: () => void): Promise<void> {
  const question = {
    title: 'Discard your touch-ups?',
    message: 'What you added and erased will be lost.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep',
    destructive: true,
  };
  if (!hasTouchUps || (await askToConfirm(question))) action();
}
