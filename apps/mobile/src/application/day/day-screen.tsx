import { MAX_ITEMS_PER_PAGE } from '@stickleaf/types';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagePager } from '../../features/page/page-pager';
import { PageTools } from '../../features/page/page-tools';
import { tellPageFull } from '../../shared/journal/journal-notices';
import { useJournalState } from '../../shared/journal/use-journal';
import { Covered } from '../../shared/layout/covered';
import { surfaces } from '../../shared/layout/surfaces';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { useBackButton } from '../../shared/navigation/use-back-button';
import { usePendingPick } from '../sticker-flow/use-pending-pick';
import { useBackToOrigin } from '../views/view-navigation';
import { useFollowToday } from '../views/use-follow-today';
import { useViewDate } from '../views/use-view-date';
import { ViewButtons } from '../views/view-buttons';
import { ViewTabs } from '../views/view-tabs';
import { DayTask, type Task } from './day-task';
import { useSelection } from './use-selection';

export function DayScreen(): ReactNode {
  const [day, setDay] = useViewDate();
  const [selectedId, select] = useSelection(day);
  const [task, setTask] = useState<Task | null>(null);
  const itemCount = useJournalState(({ pages }) => pages[day]?.length ?? 0);
  const [size, onLayout] = useMeasuredSize();

  useFollowToday(day, setDay, task !== null || selectedId !== null);
  useBackToOrigin(day);
  useBackButton(() => select(null), selectedId !== null && task === null);
  usePendingPick((photo) => setTask({ kind: 'sticker', day, photo }));

  function startAdding(kind: 'sticker' | 'text'): void {
    if (itemCount >= MAX_ITEMS_PER_PAGE) tellPageFull();
    else setTask({ kind, day });
  }

  function closeTask(placementId?: string): void {
    setTask(null);
    if (placementId) select(placementId);
  }

  return (
    <View onLayout={onLayout} style={[styles.screen, surfaces.clipped]}>
      <Covered when={task !== null}>
        {size && (
          <PagePager
            day={day}
            size={size}
            selectedId={selectedId}
            onSelect={select}
            onDayChange={setDay}
            onPressDate={() => setTask({ kind: 'jump', day })}
            onEditText={(editing) => setTask({ kind: 'text', day, editing })}
          />
        )}
        <ViewButtons view="day" day={day} onDayChange={setDay} />
        <PageTools
          day={day}
          onAddSticker={() => startAdding('sticker')}
          onAddText={() => startAdding('text')}
        />
        <ViewTabs view="day" day={day} />
      </Covered>
      {task && <DayTask task={task} onJump={setDay} onClose={closeTask} />}
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
