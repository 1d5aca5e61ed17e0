import { space } from '@stickleaf/tokens';
import { timeOfTimestamp, type Placement } from '@stickleaf/types';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { useJournalState } from '../../shared/journal/use-journal';
import { NoteText } from '../../shared/notes/note-text';
import { StickerImage } from '../../shared/stickers/sticker-image';
import { addedOnLabel } from './timeline-rows';

const PHOTO_HEIGHT = 56;
const WIDEST_PHOTO = 100;
const NOTE_SIZE = 18;

/** One sticker or note, beside the time at which it was added. */
export const TimelineItem = memo(function TimelineItem({ item }: { item: Placement }): ReactNode {
  const addedOn = addedOnLabel(item);
  return (
    <View style={styles.line}>
      <AppText variant="time" color="quiet">
        {timeOfTimestamp(item.createdAt)}
      </AppText>
      <View style={styles.content}>
        <View style={styles.subject}>
          {item.type === 'text' ? (
            <NoteText note={item} size={NOTE_SIZE} />
          ) : (
            <Photo stickerId={item.stickerId} />
          )}
        </View>
        {addedOn !== null && (
          <AppText variant="small" color="quiet">
            {addedOn}
          </AppText>
        )}
      </View>
    </View>
  );
});

function Photo({ stickerId }: { stickerId: string }): ReactNode {
  const sticker = useJournalState((state) => state.stickers[stickerId]);
  const widening = sticker ? Math.max(1, sticker.width / sticker.height) : 1;
  return (
    <View role="img" aria-label="Photo sticker" style={styles.photo}>
      {sticker && (
        <StickerImage sticker={sticker} side={Math.min(WIDEST_PHOTO, PHOTO_HEIGHT * widening)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 16, paddingVertical: space.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
  subject: { maxWidth: '100%' },
  photo: { height: PHOTO_HEIGHT, justifyContent: 'center' },
});
