import { colors } from '@stickleaf/tokens';
import type { DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useToday } from '../../shared/journal/use-journal';
import { Covered } from '../../shared/layout/covered';
import { Screen } from '../../shared/layout/screen';
import { OnThisDayTab } from './on-this-day-tab';
import { PageCanvas } from './page-canvas';
import { PageHeading } from './page-heading';
import type { Stage } from './touch/stage';
import type { PageScroll } from './use-page-scroll';
import type { Scene } from './use-scene';

interface Props {
  scene: Scene;
  open: boolean;
  stage: Stage;
  scroll: PageScroll;
  onPressDate(): void;
  onDayChange(day: DayKey): void;
  /** Lies over the canvas. */
  children: ReactNode;
}

/** One sheet of paper, with everything that slides when the page turns. */
export function PageSheet(props: Props): ReactNode {
  const { scene, open, stage, scroll, onPressDate, onDayChange, children } = props;
  const { pageNumber, day, drawn, held } = scene;
  const { position, wasJustDragged } = scroll;
  const { width } = stage;
  const today = useToday();
  const slide = useAnimatedStyle(() => ({
    transform: [{ translateX: (pageNumber - position.get()) * width }],
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, slide]}>
      <Covered when={!open}>
        <Screen dotted style={styles.paper}>
          <PageHeading
            day={day}
            open={open}
            onPressDate={() => wasJustDragged() || onPressDate()}
          />
          {day === today && (
            <OnThisDayTab today={today} onOpen={(past) => wasJustDragged() || onDayChange(past)} />
          )}
          <PageCanvas drawn={drawn} held={held} stage={stage} />
          {children}
          {!open && <View style={styles.edges} />}
        </Screen>
      </Covered>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  paper: { overflow: 'hidden' },
  edges: {
    position: 'absolute',
    inset: 0,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.control,
  },
});
