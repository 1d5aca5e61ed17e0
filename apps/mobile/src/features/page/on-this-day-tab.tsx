import { radius, space } from '@stickleaf/tokens';
import { formatDay, type DayKey } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Tappable } from '../../shared/controls/tappable';
import type { Page } from '../../shared/journal/journal';
import { surfaces } from '../../shared/layout/surfaces';
import { PageCover } from '../../shared/stickers/page-cover';
import { EDGE_TAB } from './page-layout';

const COVER = { width: 44, height: 40 };

interface Props {
  page: Page;
  top: number;
  onOpen(day: DayKey): void;
}

/** A tab at the page's edge, with the cover of the same date in an earlier year. */
export function OnThisDayTab({ page, top, onOpen }: Props): ReactNode {
  const day = page[0]?.dayKey;
  if (!day) return null;
  const year = formatDay(day, 'YYYY');
  return (
    <Tappable onPress={() => onOpen(day)} style={[surfaces.floating, styles.tab, { top }]}>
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
    position: 'absolute',
    right: 0,
    minWidth: EDGE_TAB.width,
    height: EDGE_TAB.height,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: space.md,
    borderRightWidth: 0,
    borderTopLeftRadius: radius.tight,
    borderBottomLeftRadius: radius.soft,
  },
  cover: { ...COVER, alignItems: 'center', justifyContent: 'center' },
});
