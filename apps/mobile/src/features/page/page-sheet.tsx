import { colors } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { Covered } from '../../shared/layout/covered';
import { Screen } from '../../shared/layout/screen';
import { surfaces } from '../../shared/layout/surfaces';
import { PageCanvas } from './page-canvas';
import { PageHeading } from './page-heading';
import type { Stage } from './touch/stage';
import type { Scene } from './use-scene';

const STILL_WITHIN = 5;
const CROWDED_FROM = 20;

interface Props {
  scene: Scene;
  open: boolean;
  stage: Stage;
  /** The page number at the screen's left edge. */
  position: SharedValue<number>;
  onPressDate(): void;
  /** Lies over the canvas. */
  children: ReactNode;
}

/** One sheet of paper, with everything that slides when the page turns. */
export function PageSheet(props: Props): ReactNode {
  const { scene, open, stage, position, onPressDate, children } = props;
  const { pageNumber, day, drawn, held } = scene;
  const { width } = stage;
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageNumber - position.get()) * width }],
  }));
  // A browser follows a mouse swipe with a click on whatever the swipe began on.
  const isStill = (): boolean => Math.abs(pageNumber - position.get()) * width < STILL_WITHIN;

  return (
    <Animated.View style={[StyleSheet.absoluteFill, slide]}>
      <Covered when={!open}>
        <Screen dotted style={surfaces.clipped}>
          <PageHeading day={day} open={open} onPressDate={() => isStill() && onPressDate()} />
          <PageCanvas
            drawn={drawn}
            held={held}
            stage={stage}
            split={open && scene.items.length >= CROWDED_FROM}
          />
          {children}
          {!open && <View style={styles.edges} />}
        </Screen>
      </Covered>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  edges: {
    position: 'absolute',
    inset: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.control,
  },
});
