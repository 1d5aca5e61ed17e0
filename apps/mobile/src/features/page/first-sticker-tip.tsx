import { colors, radius, space } from '@stickleaf/tokens';
import type { DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { useJournalState } from '../../shared/journal/use-journal';
import { Appear } from '../../shared/layout/appear';
import { TOOLS_HEIGHT } from './page-layout';

const POINTER = 12;

export function FirstStickerTip({ day, bottom }: { day: DayKey; bottom: number }): ReactNode {
  const wanted = useJournalState(
    ({ prefs, pages }) => !prefs.firstStickerTipDone && pages[day]?.length === 0,
  );
  if (!wanted) return null;
  return (
    <Appear style={[styles.bubble, { bottom }]}>
      <View style={styles.pointer} />
      <AppText color="card">Tap + to turn a photo into your first sticker</AppText>
    </Appear>
  );
}

const styles = StyleSheet.create({
  bubble: {
    position: 'absolute',
    right: space.lg,
    maxWidth: 200,
    paddingVertical: space.md,
    paddingHorizontal: 16,
    borderRadius: radius.soft,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
  pointer: {
    position: 'absolute',
    right: (TOOLS_HEIGHT - POINTER) / 2,
    bottom: 1 - POINTER / 2,
    width: POINTER,
    height: POINTER,
    backgroundColor: colors.text,
    transform: [{ rotate: '45deg' }],
  },
});
