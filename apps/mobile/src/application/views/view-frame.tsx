import { space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../shared/layout/screen';
import { ViewHeading } from '../../shared/layout/view-heading';
import { useBackToHome } from './view-navigation';
import { useFollowToday } from './use-follow-today';
import { useViewDate } from './use-view-date';
import { ViewButtons } from './view-buttons';
import { ViewTabs } from './view-tabs';
import type { ViewId } from './views';

interface Props {
  view: ViewId;
  label: string;
  title: string;
  /** Dotted paper and the large title, for a view where stickers lie loose. */
  paper?: boolean;
  /** Reaches under the floating tabs; `useScreenEdges().aboveTabs` keeps clear of them. */
  children: ReactNode;
}

/** The heading, buttons and tabs round each of the views that look back. */
export function ViewFrame({ view, label, title, paper = false, children }: Props): ReactNode {
  const [day, setDay] = useViewDate();
  useFollowToday(day, setDay);
  useBackToHome(view, day);
  return (
    <Screen dotted={paper} style={styles.screen}>
      <ViewHeading label={label} title={title} variant={paper ? 'display' : 'title'} />
      <ViewButtons view={view} day={day} onDayChange={setDay} />
      <View style={styles.body}>{children}</View>
      <ViewTabs view={view} day={day} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  screen: { paddingBottom: 0 },
  body: { flex: 1, marginTop: space.md },
});
