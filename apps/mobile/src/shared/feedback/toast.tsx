import { colors, radius, space } from '@stickleaf/tokens';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../controls/app-text';
import { Appear } from '../layout/appear';
import { useScreenEdges } from '../layout/use-screen-edges';
import { announce } from './announce';
import { feedbackState } from './feedback';

const SHOWN_FOR_MS = 2000;

export function Toast(): ReactNode {
  const toast = useStore(feedbackState, (state) => state.toast);
  const { top } = useScreenEdges();

  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const timer = setTimeout(() => feedbackState.setState({ toast: null }), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <View role="status" style={[styles.lane, { top }]}>
      {toast && (
        <Appear style={styles.toast}>
          <AppText variant="smallStrong" color="card" centered>
            {toast.message}
          </AppText>
        </Appear>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  lane: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
});
