import { colors } from '@stickleaf/tokens';
import { useIsFocused } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';

const screenOptions = { headerShown: false, sceneStyle: { backgroundColor: colors.page } };

/** A phone's back button leads home to Day. A browser's retraces every step. */
const backBehavior = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

function HiddenUnlessFocused({ children }: { children: ReactNode }): ReactNode {
  const focused = useIsFocused();
  return <View style={[styles.view, !focused && styles.hidden]}>{children}</View>;
}

/** Keeps each view mounted once opened. Views draw the tabs themselves, under their own sheets. */
export function ViewsLayout(): ReactNode {
  return (
    <Tabs
      backBehavior={backBehavior}
      screenOptions={screenOptions}
      screenLayout={({ children }) => <HiddenUnlessFocused>{children}</HiddenUnlessFocused>}
      tabBar={() => null}
    >
      <Tabs.Screen name="day/[date]" />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  view: { flex: 1 },
  // A phone detaches the other views. A browser only stacks them, within the keyboard's reach.
  hidden: (Platform.OS === 'web' ? { visibility: 'hidden' } : {}) as ViewStyle,
});
