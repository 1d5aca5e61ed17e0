import { touchTarget } from '@stickleaf/tokens';
import { timeOfTimestamp, type Pose } from '@stickleaf/types';
import { memo, type KeyboardEvent, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { announce } from '../../shared/feedback/announce';
import { useServices } from '../../shared/services';
import type { PageItem } from './artwork/use-page-items';
import { ITEM_COMMANDS } from './item-commands';
import { describePose, NUDGES } from './nudges';
import { centreOnPage } from './touch/geometry.worklet';
import { withinReach } from './touch/poses.worklet';
import type { Stage } from './touch/stage';
import { toDrawnItem } from './use-scene';

const ACTIONS = [
  // iOS has `onAccessibilityTap`, and would read this one out by its bare name.
  ...(Platform.OS === 'android' ? [{ name: 'activate' }] : []),
  ...[...NUDGES, ...ITEM_COMMANDS].map(({ label }) => ({ name: label, label })),
];
const ACTIVATING_KEYS = ['Enter', ' '];

interface Props extends PageItem {
  stage: Stage;
  selected: boolean;
  onSelect(id: string): void;
  onPose(id: string, pose: Pose): void;
}

/** Lies over one item of the canvas, which screen readers and keyboards can't see into. */
export const PlacementTarget = memo(function PlacementTarget(props: Props): ReactNode {
  const { placement, stage, selected, onSelect, onPose } = props;
  const { journal } = useServices();
  const item = toDrawnItem(props);
  const { id, pose, shape } = item;
  const centre = centreOnPage(pose, stage);
  const width = shape.width * pose.scale * stage.pointsPerUnit;
  const height = shape.height * pose.scale * stage.pointsPerUnit;

  function act(actionName: string | undefined): void {
    onSelect(id);
    const command = ITEM_COMMANDS.find(({ label }) => label === actionName);
    const page = journal.state.getState().pages[placement.dayKey] ?? [];
    if (command?.applies(page, placement)) command.run(journal, page, placement);
    const nudge = NUDGES.find(({ label }) => label === actionName);
    if (!nudge) return;
    const nudged = withinReach({ ...item, pose: nudge.change(pose, stage) }, stage);
    onPose(id, nudged);
    announce(describePose(nudged));
  }

  function onKeyDown(event: KeyboardEvent): void {
    const nudge = NUDGES.find(({ keys }) => keys.includes(event.key));
    if (event.ctrlKey || event.metaKey || !(nudge || ACTIVATING_KEYS.includes(event.key))) return;
    event.preventDefault();
    act(nudge?.label);
  }

  return (
    <View
      testID="placement"
      accessible
      role="button"
      aria-label={
        placement.text ?? `Photo sticker, added at ${timeOfTimestamp(placement.createdAt)}`
      }
      accessibilityHint={describePose(pose)}
      accessibilityState={{ selected }}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => act(nativeEvent.actionName)}
      onAccessibilityTap={() => onSelect(id)}
      {...{ onKeyDown, 'aria-pressed': selected }}
      style={[
        styles.target,
        { left: centre.x - width / 2, top: centre.y - height / 2, width, height },
        { transform: [{ rotate: `${pose.rotation.toFixed(4)}rad` }] },
      ]}
    >
      {Math.min(width, height) < touchTarget && <View collapsable={false} style={styles.widened} />}
    </View>
  );
});

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    cursor: 'pointer',
  },
  // Keeps a tap just beside a small item from pressing the date beneath it.
  widened: { width: '100%', height: '100%', minWidth: touchTarget, minHeight: touchTarget },
});
