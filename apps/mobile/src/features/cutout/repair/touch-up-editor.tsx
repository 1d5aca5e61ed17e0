import type { Cut, Mask, TouchUp } from '@stickleaf/types';
import { useRef, useState, type ReactNode } from 'react';
import { Button } from '../../../shared/controls/button';
import { IconButton } from '../../../shared/controls/icon-button';
import { showToast } from '../../../shared/feedback/feedback';
import { playHaptic } from '../../../shared/feedback/haptics';
import { confirmDiscard } from '../confirm-discard';
import { StepFrame } from '../step-frame';
import { ToolRow, ToolTile } from '../tool-tile';
import { useJob } from '../use-job';
import type { RepairProps } from './repair-props';
import { TouchUpCanvas } from './touch-up-canvas';

const TOOLS = [
  { id: 'tap', icon: 'tap', label: 'Tap', hint: 'Tap to add or erase. Pinch to zoom.' },
  { id: 'add', icon: 'brush', label: 'Add', hint: 'Paint to add. Pinch to zoom.' },
  { id: 'erase', icon: 'eraser', label: 'Erase', hint: 'Paint to erase. Pinch to zoom.' },
] as const;

interface History {
  past: Mask[];
  mask: Mask;
  undone: Mask[];
}

export function TouchUpEditor({
  photo,
  firstCut,
  onDone,
  onCancel,
}: RepairProps & { firstCut: Cut }): ReactNode {
  const [tool, setTool] = useState<(typeof TOOLS)[number]>(TOOLS[0]);
  const [history, setHistory] = useState<History>({ past: [], mask: firstCut.mask, undone: [] });
  // A quick second touch can arrive before the first has rendered.
  const latest = useRef(history);
  const [finishing, startFinishing] = useJob('The touch-ups weren’t applied');
  const { past, mask, undone } = history;
  const [previous, ...earlier] = past;
  const [next, ...later] = undone;

  function record(changed: History): void {
    latest.current = changed;
    setHistory(changed);
  }

  function apply(touch: TouchUp): void {
    const before = latest.current;
    const after = photo.touchUp(before.mask, touch);
    if (after.rings === before.mask.rings) return;
    if (after.rings.length === 0) return showToast('That would leave nothing. Add a part first.');
    playHaptic();
    record({ past: [before.mask, ...before.past], mask: after, undone: [] });
  }

  function finish(): void {
    if (!previous) return onCancel();
    startFinishing(async (isWanted) => {
      const cut = await photo.cut(mask);
      if (isWanted()) await onDone(cut);
    });
  }

  const undo = (): void =>
    previous && record({ past: earlier, mask: previous, undone: [mask, ...undone] });
  const redo = (): void => next && record({ past: [mask, ...past], mask: next, undone: later });
  const cancel = (): void => void confirmDiscard(past.length > 0, onCancel);

  return (
    <StepFrame
      title="Touch up"
      hint={tool.hint}
      onCancel={cancel}
      corner={
        <>
          <IconButton icon="undo" label="Undo" disabled={!previous || finishing} onPress={undo} />
          <IconButton icon="redo" label="Redo" disabled={!next || finishing} onPress={redo} />
        </>
      }
      renderStage={(stage) => (
        <TouchUpCanvas
          photo={photo}
          stage={stage}
          focus={firstCut.frame}
          mask={mask}
          tool={tool.id}
          enabled={!finishing}
          onTouch={apply}
        />
      )}
    >
      <ToolRow role="radiogroup" aria-label="Tool">
        {TOOLS.map((each) => (
          <ToolTile
            key={each.id}
            role="radio"
            aria-checked={each === tool}
            highlighted={each === tool}
            icon={each.icon}
            label={each.label}
            onPress={() => setTool(each)}
          />
        ))}
      </ToolRow>
      <Button label="Done" disabled={finishing} onPress={finish} />
    </StepFrame>
  );
}
