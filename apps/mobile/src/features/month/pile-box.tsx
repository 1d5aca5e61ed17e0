import type { DayKey } from '@stickleaf/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { useScreenEdges } from '../../shared/layout/use-screen-edges';
import type { PileItem } from './month-stickers';
import { Pile } from './pile';
import { planPile, SIDE_MARGIN, type PilePlan } from './plan-pile';

/** Stickers fall past the heading on their way in. It is no taller than this. */
const HEADING_ROOM = 130;
/** The same month always falls into the same pile. */
const SEED = 271828;

interface Props {
  items: readonly PileItem[];
  visible: boolean;
  onOpenDay(day: DayKey): void;
}

/** Pours the stickers in afresh whenever they or the box change, but only where it is seen. */
export function PileBox({ items, visible, onOpenDay }: Props): ReactNode {
  const [size, onLayout] = useMeasuredSize();
  const { top } = useScreenEdges();
  const [poured, setPoured] = useState<{ key: string; plan: PilePlan }>();

  const key = [size?.width, size?.height, ...items.map(({ id }) => id)].join();
  if (visible && size && key !== poured?.key) {
    setPoured({ key, plan: planPile(items, size, top + HEADING_ROOM, SEED) });
  }
  return (
    <View onLayout={onLayout} style={styles.box}>
      {poured?.key === key && (
        <Pile key={key} plan={poured.plan} visible={visible} onOpenDay={onOpenDay} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // Room for the corners that stick out of a capsule.
  box: { flex: 1, marginHorizontal: SIDE_MARGIN },
});
