import { colors, radius, touchTarget } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue } from 'react-native-reanimated';
import { Icon } from '../../shared/controls/icon';
import { frameSize, handlePoint } from './touch/frame.worklet';
import { centreOnPage } from './touch/geometry.worklet';
import type { Area, Stage } from './touch/stage';
import type { Scene } from './use-scene';

interface Props {
  scene: Scene;
  selectedId: string;
  stage: Stage;
  handleArea: Area;
}

/** The dashed frame round the selected item, and its corner handle. */
export function SelectionFrame({ scene, selectedId, stage, handleArea }: Props): ReactNode {
  const { drawn, held } = scene;
  const selected = useDerivedValue(
    () => held.get() ?? drawn.get().find(({ id }) => id === selectedId) ?? null,
  );

  const frameStyle = useAnimatedStyle(() => {
    const item = selected.get();
    if (!item) return { opacity: 0 };
    const { width, height } = frameSize(item, stage);
    const { x, y } = centreOnPage(item.pose, stage);
    const transform = [
      { translateX: x - width / 2 },
      { translateY: y - height / 2 },
      { rotate: `${item.pose.rotation.toFixed(4)}rad` },
    ];
    return { opacity: 1, width, height, transform };
  });

  const handleStyle = useAnimatedStyle(() => {
    const item = selected.get();
    if (!item) return { opacity: 0 };
    const { x, y } = held.get()?.handle ?? handlePoint(item, stage, handleArea);
    return { opacity: 1, transform: [{ translateX: x }, { translateY: y }] };
  });

  return (
    <>
      <Animated.View style={[styles.frame, frameStyle]} />
      <Animated.View testID="corner-handle" style={[styles.handleTarget, handleStyle]}>
        <View style={styles.handle}>
          <Icon name="resize" size={15} color="card" />
        </View>
      </Animated.View>
    </>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' } as const;

const styles = StyleSheet.create({
  frame: {
    position: 'absolute',
    top: 0,
    left: 0,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
    borderRadius: 10,
    pointerEvents: 'none',
  },
  handleTarget: {
    ...centred,
    position: 'absolute',
    top: -touchTarget / 2,
    left: -touchTarget / 2,
    width: touchTarget,
    height: touchTarget,
    cursor: 'pointer',
  },
  handle: {
    ...centred,
    width: 30,
    height: 30,
    borderWidth: 2,
    borderColor: colors.dieCut,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
