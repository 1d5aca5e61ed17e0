import { noteFonts } from '@stickleaf/tokens';
import type { Note } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { AppText } from '../controls/app-text';

/** A note as plain text in its own font and colour, for rows. */
export function NoteText({ note, size }: { note: Note; size: number }): ReactNode {
  const font = noteFonts[note.fontId];
  return (
    <AppText
      style={{
        flexShrink: 1,
        color: note.colorHex,
        fontFamily: font.family,
        fontSize: size * font.size,
        lineHeight: size * 1.65,
      }}
    >
      {note.text}
    </AppText>
  );
}
