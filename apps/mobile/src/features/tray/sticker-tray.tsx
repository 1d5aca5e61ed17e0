import BottomSheet, { useBottomSheetTimingConfigs } from '@gorhom/bottom-sheet';
import { colors, duration, radius } from '@stickleaf/tokens';
import { useRef, type ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { Overlay } from '../../shared/layout/overlay';
import { TrayGrid, type TrayGridProps } from './tray-grid';
import { TrayHeader } from './tray-header';
import { useEasyClosing } from './use-easy-closing';

const SNAP_POINTS = ['61%'];

interface Props extends TrayGridProps {
  onClose(): void;
}

/** The sticker sheet, as a tray over the lower part of the page. */
export function StickerTray({ onClose, ...grid }: Props): ReactNode {
  const sheet = useRef<BottomSheet>(null);
  const timing = useBottomSheetTimingConfigs({ duration: duration.slow });
  const index = useSharedValue(-1);
  const dimming = useAnimatedStyle(() => ({ opacity: index.get() + 1 }));
  const slideShut = (): void => sheet.current?.close();

  return (
    <Overlay label="Stickers" onDismiss={slideShut}>
      <Animated.View style={[styles.scrim, dimming]}>
        <Pressable
          role="button"
          aria-label="Close stickers"
          onPress={slideShut}
          style={styles.fill}
        />
      </Animated.View>
      <BottomSheet
        ref={sheet}
        snapPoints={SNAP_POINTS}
        enableDynamicSizing={false}
        enablePanDownToClose
        gestureEventsHandlersHook={useEasyClosing}
        animatedIndex={index}
        animationConfigs={timing}
        onClose={onClose}
        handleComponent={TrayHeader}
        backgroundComponent={null}
        style={styles.sheet}
        // By default the sheet is one "adjustable" element, which hides its content from VoiceOver.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
      >
        <TrayGrid {...grid} />
      </BottomSheet>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  sheet: {
    borderTopLeftRadius: radius.round,
    borderTopRightRadius: radius.round,
    backgroundColor: colors.page,
  },
});
