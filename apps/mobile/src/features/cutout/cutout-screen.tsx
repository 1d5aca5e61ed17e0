import type { Cut, PickedPhoto, StickerDraft } from '@stickleaf/types';
import { useState, type ReactNode } from 'react';
import { announce } from '../../shared/feedback/announce';
import { playHaptic } from '../../shared/feedback/haptics';
import { Overlay } from '../../shared/layout/overlay';
import { Screen } from '../../shared/layout/screen';
import { confirmDiscard } from './confirm-discard';
import { Preview } from './preview/preview';
import { ChooseSubject } from './repair/choose-subject';
import { TouchUpEditor } from './repair/touch-up-editor';
import { useCutout } from './use-cutout';
import { useJob } from './use-job';

interface Props {
  photo: PickedPhoto;
  /** Gives false when saving failed, and the user has been told. */
  onSave(draft: StickerDraft): Promise<boolean>;
  onRetry(): void;
  onCancel(): void;
}

export function CutoutScreen({ photo: picked, onSave, onRetry, onCancel }: Props): ReactNode {
  const { photo, cut, setback, repairs, addRepair, undoRepair, keepCut } = useCutout(picked.uri);
  const [step, setStep] = useState<'preview' | 'chooseSubject' | 'touchUp'>('preview');
  const [saving, startSaving] = useJob('The sticker wasn’t saved');

  function save(kind: Cut['kind']): void {
    if (!photo) return;
    keepCut();
    startSaving(async (isWanted) => {
      const draft = await photo.toDraft(kind === 'cutout' && cut ? cut : await photo.cutWhole());
      if (isWanted()) await onSave({ ...draft, source: picked.source });
    });
  }

  const showPreview = (): void => setStep('preview');
  const hasTouchUps = repairs.some(({ touchedUp }) => touchedUp);
  const discarding = (action: () => void) => () => void confirmDiscard(hasTouchUps, action);

  async function finishRepair(repaired: Cut): Promise<void> {
    await addRepair(repaired, step === 'touchUp');
    playHaptic();
    showPreview();
  }

  function undo(): void {
    void confirmDiscard(repairs[0]?.touchedUp ?? false, () => {
      undoRepair();
      announce('Undone');
    });
  }

  return (
    <Overlay label="New sticker" onDismiss={discarding(onCancel)}>
      <Screen dotted={step === 'preview'}>
        {step === 'preview' && (
          <Preview
            photo={photo}
            cut={cut}
            setback={setback}
            repairCount={repairs.length}
            saving={saving}
            onUseSticker={() => save('cutout')}
            onUseWhole={discarding(() => save('wholePhoto'))}
            onChooseSubject={() => setStep('chooseSubject')}
            onTouchUp={() => setStep('touchUp')}
            onUndo={undo}
            onRetry={discarding(onRetry)}
            onCancel={discarding(onCancel)}
          />
        )}
        {step === 'chooseSubject' && photo && (
          <ChooseSubject photo={photo} onDone={finishRepair} onCancel={showPreview} />
        )}
        {step === 'touchUp' && photo && cut && (
          <TouchUpEditor
            photo={photo}
            firstCut={cut}
            onDone={finishRepair}
            onCancel={showPreview}
          />
        )}
      </Screen>
    </Overlay>
  );
}
