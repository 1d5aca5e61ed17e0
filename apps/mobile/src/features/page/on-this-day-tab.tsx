import { radius, space } from '@stickleaf/tokens';
import { formatDay, type DayKey } from '@stickleaf/types';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Tappable } from '../../shared/controls/tappable';
import type { Page } from '../../shared/journal/journal';
import { usePages } from '../../shared/journal/use-journal';
import { surfaces } from '../../shared/layout/surfaces';
import { PageCover } from '../../shared/stickers/page-cover';
import { sameDateEarlier } from './same-date-earlier';

const COVER = { width: 44, height: 40 };

interface Props {
  today: DayKey;
  onOpen(day: DayKey): void;
}

/** Reads further back only if last year is blank, so a long journal costs a launch one page. */
function useLatestEarlierPage(today: DayKey): Page | undefined {
  const days = useMemo(() => sameDateEarlier(today), [today]);
  const [lastYear] = usePages(useMemo(() => days.slice(0, 1), [days]));
  const blank = lastYear?.length === 0;
  const older = usePages(useMemo(() => (blank ? days.slice(1) : []), [days, blank]));
  return [lastYear, ...older].find((page) => page?.length);
}

/** A tab at the page's edge that leads to the latest earlier year with content on this date. */
export function OnThisDayTab({ today, onOpen }: Props): ReactNode {
  const page = useLatestEarlierPage(today);
  const day = page?.[0]?.dayKey;
  if (!page || !day) return null;
  const year = formatDay(day, 'YYYY');
  return (
    <Tappable onPress={() => onOpen(day)} style={[surfaces.card, styles.tab]}>
      <View aria-hidden style={styles.cover}>
        <PageCover page={page} box={COVER} />
      </View>
      <View>
        <AppText variant="small" color="quiet" fitted>
          On this day
        </AppText>
        <AppText variant="label" color="accent" fitted>
          {year}
        </AppText>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  tab: {
    alignSelf: 'flex-end',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginTop: space.sm,
    paddingVertical: space.xs,
    paddingLeft: 6,
    paddingRight: space.md,
    borderRightWidth: 0,
    borderTopLeftRadius: radius.tight,
    borderBottomLeftRadius: radius.soft,
  },
  cover: { ...COVER, alignItems: 'center', justifyContent: 'center' },
});
