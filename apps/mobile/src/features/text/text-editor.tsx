import { colors, inks, space } from '@stickleaf/tokens';
import type { Note } from '@stickleaf/types';
import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '../../shared/controls/button';
import { askToConfirm } from '../../shared/feedback/feedback';
import { Overlay } from '../../shared/layout/overlay';
import { Screen } from '../../shared/layout/screen';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { useScreenEdges } from '../../shared/layout/use-screen-edges';
import { isBlank } from '../../shared/notes/is-blank';
import { useOneAtATime } from '../../shared/use-one-at-a-time';
import { FontPicker } from './font-picker';
import { InkPicker } from './ink-picker';
import { NoteField } from './note-field';
import { NotePreview } from './note-preview';

const BLANK_NOTE: Note = { text: '', fontId: 'hand', colorHex: inks[0].hex };
/** As the keyboard takes more of the height, first the colours and then the fonts give up a row. */
const TWO_ROWS_FROM = { inks: 545, fonts: 370 };

interface Props {
  /** The note to edit. Without one, the editor starts a new note. */
  initial?: Note;
  /** The editor keeps the text until its owner closes it, so a failed save loses nothing. */
  onDone(note: Note): Promise<void>;
  onCancel(): void;
}

export function TextEditor({ initial = BLANK_NOTE, onDone, onCancel }: Props): ReactNode {
  const [text, setText] = useState(initial.text);
  const [fontId, setFontId] = useState(initial.fontId);
  const [colorHex, setColorHex] = useState(initial.colorHex);
  const [room, onLayout] = useMeasuredSize();
  const [runAlone] = useOneAtATime();
  const note = { text, fontId, colorHex };
  const height = (room?.height ?? Infinity) - useScreenEdges().top;
  const cramped = height < TWO_ROWS_FROM.inks;

  function finish(): void {
    if (isBlank(text) && initial === BLANK_NOTE) onCancel();
    else void runAlone(() => onDone(note));
  }

  async function cancel(): Promise<void> {
    if (['', initial.text].includes(text.trim())) return onCancel();
    Keyboard.dismiss();
    const discard = await askToConfirm({
      title: 'Discard this text?',
      message: 'What you typed has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep writing',
      destructive: true,
    });
    if (discard) onCancel();
  }

  return (
    <Overlay label="Text editor" onDismiss={cancel} style={styles.behindKeyboard}>
      <Screen dotted onLayout={onLayout} style={cramped ? styles.cramped : styles.roomy}>
        <View style={styles.bar}>
          <Button label="Cancel" tone="quiet" onPress={cancel} />
          <Button label="Done" pill onPress={finish} />
        </View>
        <NotePreview note={note} />
        <View style={styles.field}>
          <NoteField text={text} onChange={setText} onSubmit={finish} />
        </View>
        <FontPicker chosen={fontId} oneRow={height < TWO_ROWS_FROM.fonts} onChoose={setFontId} />
        {room && (
          <InkPicker chosen={colorHex} width={room.width} oneRow={cramped} onChoose={setColorHex} />
        )}
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  behindKeyboard: { backgroundColor: colors.page },
  roomy: { gap: space.md },
  cramped: { gap: space.sm, paddingBottom: space.xs },
  bar: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: space.md,
    paddingRight: space.lg,
  },
  field: { paddingHorizontal: space.lg },
});
