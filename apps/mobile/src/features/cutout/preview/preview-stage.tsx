import { colors, duration, floatingShadow, radius, space } from '@stickleaf/tokens';
import type { OpenPhoto, Size } from '@stickleaf/types';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { IconBadge } from '../../../shared/controls/icon-badge';
import type { CutoutState, Shown } from '../use-cutout';
import { fitting } from '../viewport.worklet';
import { LiftedSticker } from './lifted-sticker';
import { Sweep } from './sweep';

interface Props extends Pick<CutoutState, 'photo' | 'cut'> {
  stage: Size;
  working: boolean;
}

export function PreviewStage({ photo, ...rest }: Props): ReactNode {
  if (photo) return <PhotoAndSticker photo={photo} {...rest} />;
  return (
    <View style={styles.centre}>
      {rest.working ? (
        <ActivityIndicator aria-label="Opening the photo" size="large" color={colors.accent} />
      ) : (
        <IconBadge icon="problem" size={88} />
      )}
    </View>
  );
}

/** The photo, which fades away round its subject once that is cut out. */
function PhotoAndSticker({
  stage,
  photo,
  cut,
  working,
}: Props & { photo: Shown<OpenPhoto> }): ReactNode {
  const viewport = fitting(photo, stage, space.lg);
  const size = { width: photo.width * viewport.scale, height: photo.height * viewport.scale };
  const opacity = useSharedValue(1);
  const fade = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <View style={styles.centre}>
      <Animated.View
        aria-hidden={cut !== null}
        style={[size, !working && !cut && styles.asSticker, fade]}
      >
        <View style={styles.photo}>
          <Image
            source={photo.uri}
            cachePolicy="none"
            accessible
            accessibilityLabel="Your photo"
            style={StyleSheet.absoluteFill}
          />
          {working && <Sweep height={size.height} />}
        </View>
      </Animated.View>
      {cut && (
        <LiftedSticker
          cut={cut}
          stage={stage}
          from={viewport}
          onShown={() => opacity.set(withTiming(0, { duration: duration.slow }))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  photo: { flex: 1, overflow: 'hidden', borderRadius: radius.soft },
  asSticker: {
    padding: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.dieCut,
    boxShadow: floatingShadow,
  },
});
