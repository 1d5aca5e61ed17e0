import { formatDay } from '@stickleaf/types';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { EmptyPile } from '../../features/month/empty-pile';
import { monthLabel } from '../../features/month/month-stickers';
import { PileBox } from '../../features/month/pile-box';
import { useMonthStickers } from '../../features/month/use-month-stickers';
import { useScreenEdges } from '../../shared/layout/use-screen-edges';
import { useIsAppShowing } from '../../shared/lock/use-is-app-showing';
import { useCountVisits } from '../../shared/navigation/use-count-visits';
import { openDay, useViewDate } from './use-view-date';
import { ViewFrame } from './view-frame';

/** From this width up, "2027 · 22 stickers" fits beside the Today button. */
const FULL_LABEL_WIDTH = 340;

export function MonthScreen(): ReactNode {
  const [day] = useViewDate();
  const month = useMonthStickers(day);
  const focused = useIsFocused();
  const showing = useIsAppShowing();
  const { aboveTabs } = useScreenEdges();
  const narrow = useWindowDimensions().width < FULL_LABEL_WIDTH;
  useCountVisits('monthOpened');
  return (
    <ViewFrame
      paper
      view="month"
      label={monthLabel(formatDay(day, 'YYYY'), month, narrow)}
      title={formatDay(day, 'MMMM')}
    >
      {month?.total === 0 ? (
        <EmptyPile day={day} onOpenDay={openDay} />
      ) : (
        month && <PileBox items={month.items} visible={focused && showing} onOpenDay={openDay} />
      )}
      <View style={{ height: aboveTabs }} />
    </ViewFrame>
  );
}
