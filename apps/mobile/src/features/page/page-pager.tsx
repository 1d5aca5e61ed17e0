import { duration } from '@stickleaf/tokens';
import type { DayKey, Pose, Size, TextPlacement } from '@stickleaf/types';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { useToday } from '../../shared/journal/use-journal';
import { surfaces } from '../../shared/layout/surfaces';
import { useScreenEdges } from '../../shared/layout/use-screen-edges';
import { useServices } from '../../shared/services';
import { UNITS_PER_PAGE } from '../../shared/stickers/artwork';
import { OnThisDayTab } from './on-this-day-tab';
import { layOutSelection, openBandOf, stageOf } from './page-layout';
import { dayOfPage, pageNumberOf, pageOnSheet } from './page-numbers';
import { PageSheet } from './page-sheet';
import { PlacementTarget } from './placement-target';
import { SelectionBar } from './selection-bar';
import { SelectionFrame } from './selection-frame';
import { usePageGesture } from './touch/use-page-gesture';
import { useDoubleTap } from './use-double-tap';
import { useEarlierPage } from './use-earlier-page';
import { usePageScroll } from './use-page-scroll';
import { toDrawnItem, useScene } from './use-scene';

interface Props {
  day: DayKey;
  size: Size;
  selectedId: string | null;
  onSelect(id: string | null): void;
  onDayChange(day: DayKey): void;
  onPressDate(): void;
  onEditText(note: TextPlacement): void;
}

/** The open page between its two neighbours, with its gestures and its selection. */
export function PagePager(props: Props): ReactNode {
  const { day, size, selectedId, onSelect, onDayChange, onPressDate, onEditText } = props;
  const { journal } = useServices();
  const today = useToday();
  const { top, aboveTabs } = useScreenEdges();
  const band = useMemo(() => openBandOf(size, { top, aboveTabs }), [size, top, aboveTabs]);
  const earlierPage = useEarlierPage(day);
  const withTab = earlierPage !== undefined;
  const stage = useMemo(
    () => stageOf(size, band, size.width / UNITS_PER_PAGE, withTab),
    [size, band, withTab],
  );

  const openNumber = pageNumberOf(day);
  const scroll = usePageScroll(openNumber, (to) => onDayChange(dayOfPage(to)));
  const [refusedDrops, setRefusedDrops] = useState(0);
  const scenes = [
    useScene(pageOnSheet(0, openNumber), openNumber, stage, refusedDrops),
    useScene(pageOnSheet(1, openNumber), openNumber, stage, refusedDrops),
    useScene(pageOnSheet(2, openNumber), openNumber, stage, refusedDrops),
  ] as const;
  const scene = scenes.find((each) => each.day === day) ?? scenes[0];

  const writable = day <= today;
  const selected = scene.items.find(({ placement }) => writable && placement.id === selectedId);
  const { barTop, handleArea } = layOutSelection(selected && toDrawnItem(selected), stage, band);

  const savePose = useCallback(
    async (id: string, pose: Pose) => {
      if (!(await journal.setPose(day, id, pose))) setRefusedDrops((count) => count + 1);
    },
    [journal, day],
  );

  function editText(id: string | null): void {
    const placement = scene.items.find((item) => item.placement.id === id)?.placement;
    if (placement?.type === 'text') onEditText(placement);
  }

  const isDoubleTap = useDoubleTap();
  const gesture = usePageGesture({
    scene,
    scroll,
    stage,
    handleArea,
    selectedId,
    writable,
    browsing: day < today,
    onGrab: onSelect,
    onDrop: savePose,
    onTap(id) {
      onSelect(id);
      // The pause lets the tap finish, or it would also land on the editor.
      if (isDoubleTap(id)) setTimeout(() => editText(id), duration.quick);
    },
  });

  const overCanvas = (
    <>
      {scene.items.map((item) => (
        <PlacementTarget
          key={item.placement.id}
          {...item}
          stage={stage}
          selected={item === selected}
          onSelect={onSelect}
          onPose={savePose}
        />
      ))}
      {selected && (
        <SelectionFrame
          scene={scene}
          selectedId={selected.placement.id}
          stage={stage}
          handleArea={handleArea}
        />
      )}
    </>
  );

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={[StyleSheet.absoluteFill, surfaces.clipped]}>
          {scenes.map((each, sheet) => (
            <PageSheet
              key={sheet}
              scene={each}
              open={each === scene}
              stage={stage}
              position={scroll.position}
              onPressDate={onPressDate}
            >
              {each === scene && overCanvas}
            </PageSheet>
          ))}
        </View>
      </GestureDetector>
      {earlierPage && !selected && (
        <OnThisDayTab page={earlierPage} top={band.underDate} onOpen={onDayChange} />
      )}
      {selected && (
        <SelectionBar
          placement={selected.placement}
          top={barTop}
          onEditText={() => editText(selectedId)}
        />
      )}
    </>
  );
}
