import { colors } from '@stickleaf/tokens';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

const screenOptions = { headerShown: false, sceneStyle: { backgroundColor: colors.page } };

/** Keeps each view mounted once opened. Views draw the tabs themselves, under their own sheets. */
export function ViewsLayout(): ReactNode {
  return <Tabs backBehavior="history" screenOptions={screenOptions} tabBar={() => null} />;
}
