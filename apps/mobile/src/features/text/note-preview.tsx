import { space } from '@stickleaf/tokens';
import type { Note } from '@stickleaf/types';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { NoteImage } from '../../shared/notes/note-image';

/** The sticker as it will look, in whatever room the controls leave. */
export function NotePreview({ note }: { note: Note }): ReactNode {
  const [box, onLayout] = useMeasuredSize();
  const text = useDeferredValue(note.text.trim());
  return (
    <View testID="note-preview" onLayout={onLayout} style={styles.room}>
      {box && (
        <View style={[styles.sticker, !text && styles.faint]}>
          <NoteImage note={{ ...note, text: text || 'Your words' }} box={box} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, marginHorizontal: space.lg },
  sticker: { position: 'absolute', transform: [{ rotate: '-3deg' }] },
  faint: { opacity: 0.45 },
});
