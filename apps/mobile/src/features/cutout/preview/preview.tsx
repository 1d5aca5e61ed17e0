import type { ReactNode } from 'react';
import { Button } from '../../../shared/controls/button';
import { IconButton } from '../../../shared/controls/icon-button';
import { SETBACKS } from '../setbacks';
import { StepFrame } from '../step-frame';
import { ToolRow, ToolTile } from '../tool-tile';
import type { CutoutState } from '../use-cutout';
import { PreviewStage } from './preview-stage';

interface Props extends Pick<CutoutState, 'photo' | 'cut' | 'setback'> {
  repairCount: number;
  saving: boolean;
  onUseSticker(): void;
  onUseWhole(): void;
  onChooseSubject(): void;
  onTouchUp(): void;
  onUndo(): void;
  onRetry(): void;
  onCancel(): void;
}

function wordsFor({ cut, setback, repairCount }: Props): { title: string; message?: string } {
  if (setback) return SETBACKS[setback];
  if (!cut) return { title: 'Cutting it out…' };
  const title = 'Your sticker';
  if (cut.doubtful) return { title, message: 'Not quite it? Choose the subject.' };
  // The model can be sure of a cup's foam alone, and a box mends that sooner than touch-ups do.
  return repairCount > 0 ? { title } : { title, message: 'Missing a part? Choose the subject.' };
}

export function Preview(props: Props): ReactNode {
  const { photo, cut, setback, repairCount, saving, onUndo, onRetry, onCancel } = props;
  const { title, message } = wordsFor(props);
  const unusable = setback !== null && photo === null;
  const retry = (
    <Button label="Retry" tone={unusable ? 'accent' : 'link'} disabled={saving} onPress={onRetry} />
  );
  return (
    <StepFrame
      title={title}
      hint={message}
      corner={
        <>
          {repairCount > 0 && (
            <IconButton icon="undo" label="Undo" disabled={saving} onPress={onUndo} />
          )}
          {!unusable && retry}
        </>
      }
      onCancel={onCancel}
      renderStage={(stage) => (
        // After Undo, the photo comes back and the earlier cut lifts out of it.
        <PreviewStage
          key={repairCount}
          stage={stage}
          photo={photo}
          cut={cut}
          working={!cut && !setback}
        />
      )}
    >
      {unusable ? retry : <Choices {...props} />}
    </StepFrame>
  );
}

function Choices({ photo, cut, setback, saving, ...actions }: Props): ReactNode {
  const whole = {
    label: 'Use whole photo',
    onPress: actions.onUseWhole,
    disabled: saving || !photo,
  };
  const choose = { label: 'Choose subject', onPress: actions.onChooseSubject };
  if (setback) {
    return (
      <>
        {setback === 'none' && <Button {...choose} tone="plain" disabled={saving} />}
        <Button {...whole} />
      </>
    );
  }
  const disabled = saving || !cut;
  return (
    <>
      <ToolRow>
        <ToolTile
          {...choose}
          icon="chooseSubject"
          highlighted={cut?.doubtful}
          disabled={disabled}
        />
        <ToolTile icon="brush" label="Touch up" onPress={actions.onTouchUp} disabled={disabled} />
        <ToolTile {...whole} icon="photo" />
      </ToolRow>
      <Button label="Use sticker" onPress={actions.onUseSticker} disabled={disabled} />
    </>
  );
}
