import { space } from '@stickleaf/tokens';
import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewStyle } from 'react-native';
import { AppText } from '../controls/app-text';
import { IconButton } from '../controls/icon-button';
import { Screen } from './screen';
import { useScreenEdges } from './use-screen-edges';

interface Props {
  title: string;
  /** Where Back leads when a link opened this screen, so that nothing lies under it. */
  parent?: Href;
  children: ReactNode;
}

/** A screen stacked over the views: Back, a title, and content kept above the keyboard. */
export function SubScreen({ title, parent = '/', children }: Props): ReactNode {
  const goBack = (): void => (router.canGoBack() ? router.back() : router.replace(parent));
  return (
    <Screen style={styles.screen}>
      <IconButton icon="previous" label="Back" onPress={goBack} style={styles.back} />
      <AppText role="heading" variant="title" fitted style={styles.title}>
        {title}
      </AppText>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {children}
      </KeyboardAvoidingView>
    </Screen>
  );
}

/** For a sub-screen's scrolling content, which passes under the home bar and ends clear of it. */
export function useScrollPadding(): ViewStyle {
  return { paddingHorizontal: space.lg, paddingBottom: useScreenEdges().bottom + space.sm };
}

const styles = StyleSheet.create({
  screen: { paddingBottom: 0 },
  back: { marginLeft: space.sm },
  title: { flexShrink: 0, marginHorizontal: space.lg, marginVertical: space.xs },
  fill: { flex: 1 },
});
