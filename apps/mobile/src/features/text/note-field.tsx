import { MAX_NOTE_GRAPHEMES } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { AppText } from '../../shared/controls/app-text';
import { TextField } from '../../shared/controls/text-field';
import { useLimitedInput } from './use-limited-input';

interface Props {
  text: string;
  onChange(text: string): void;
  onSubmit(): void;
}

export function NoteField({ text, onChange, onSubmit }: Props): ReactNode {
  const input = useLimitedInput(text, onChange);
  const count = countGraphemes(input.value ?? '');
  return (
    <TextField
      {...input}
      label="Sticker text"
      placeholder="A note, a mood, a title"
      autoFocus
      enterKeyHint="done"
      onSubmitEditing={onSubmit}
      trailing={
        <AppText variant="time" color={count < MAX_NOTE_GRAPHEMES ? 'quiet' : 'destructive'} fitted>
          {count}/{MAX_NOTE_GRAPHEMES}
        </AppText>
      }
    />
  );
}
