import { MAX_NOTE_GRAPHEMES } from '@stickleaf/types';
import { useState, type ReactNode } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { AppText } from '../../shared/controls/app-text';
import { TextField } from '../../shared/controls/text-field';
import { limitEdit } from './limit-edit';

interface Props {
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
}

/** `maxLength` is no use here: it counts UTF-16 units, and so cuts emoji and syllables apart. */
export function NoteField({ text, onChange, onSubmit }: Props): ReactNode {
  const [restoredCaret, setRestoredCaret] = useState<{ start: number; end: number }>();
  const count = countGraphemes(text);

  function change(edited: string): void {
    const { text: allowed, caret } = limitEdit(text, edited);
    setRestoredCaret(caret === undefined ? undefined : { start: caret, end: caret });
    onChange(allowed);
  }

  return (
    <TextField
      label="Sticker text"
      placeholder="A note, a mood, a title"
      autoFocus
      enterKeyHint="done"
      value={text}
      selection={restoredCaret}
      onChangeText={change}
      onSelectionChange={() => setRestoredCaret(undefined)}
      onSubmitEditing={onSubmit}
      trailing={
        <AppText variant="time" color={count < MAX_NOTE_GRAPHEMES ? 'quiet' : 'destructive'} fitted>
          {count}/{MAX_NOTE_GRAPHEMES}
        </AppText>
      }
    />
  );
}
