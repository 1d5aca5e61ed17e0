import type { DayKey, Note, PickedPhoto, TextPlacement } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { TextEditor } from '../../features/text/text-editor';
import { DateJump } from '../../shared/calendar/date-jump';
import { playHaptic } from '../../shared/feedback/haptics';
import { useServices } from '../../shared/services';
import { StickerFlow } from '../sticker-flow/sticker-flow';

/** Something under way over the page. It keeps the day that it was opened from. */
export type Task = { day: DayKey } & (
  | { kind: 'sticker'; photo?: PickedPhoto }
  | { kind: 'text'; editing?: TextPlacement }
  | { kind: 'jump' }
);

interface Props {
  task: Task;
  onJump(day: DayKey): void;
  /** Gives the item that the task made or changed, if any. */
  onClose(placementId?: string): void;
}

export function DayTask({ task, onJump, onClose }: Props): ReactNode {
  const { journal, analytics } = useServices();
  const { day } = task;

  async function addNote(note: Note): Promise<void> {
    const id = await journal.addNote(day, note);
    if (!id) return;
    analytics.track('noteAdded', 1);
    playHaptic();
    onClose(id);
  }

  async function editNote(id: string, note: Note): Promise<void> {
    if (await journal.editNote(day, id, note)) onClose(id);
  }

  function jump(to: DayKey): void {
    onClose();
    onJump(to);
  }

  switch (task.kind) {
    case 'sticker':
      return <StickerFlow day={day} initialPhoto={task.photo} onClose={onClose} />;
    case 'jump':
      return <DateJump day={day} onPick={jump} onDismiss={() => onClose()} />;
    case 'text': {
      const { editing } = task;
      return (
        <TextEditor
          initial={editing}
          onDone={editing ? (note) => editNote(editing.id, note) : addNote}
          onCancel={() => onClose()}
        />
      );
    }
  }
}
