import { colors, leafCorners, radius, space } from '@stickleaf/tokens';
import type { PickedPhoto } from '@stickleaf/types';
import { CameraView } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../shared/controls/icon-button';
import { Tappable } from '../../shared/controls/tappable';
import { showProblem } from '../../shared/feedback/feedback';
import { playHaptic } from '../../shared/feedback/haptics';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { useIsAppShowing } from '../../shared/lock/use-is-app-showing';
import { useOneAtATime } from '../../shared/use-one-at-a-time';

/** A phone's sensor, held upright: a frame of this shape shows all that the photo will hold. */
const SENSOR_ASPECT = 3 / 4;

const FLASH_MODES = {
  off: { icon: 'flashOff', next: 'auto' },
  auto: { icon: 'flashAuto', next: 'on' },
  on: { icon: 'flashOn', next: 'off' },
} as const;

export interface ViewfinderProps {
  onPhoto(photo: PickedPhoto): void;
  onUnavailable(): void;
}

/** The live picture, over the flash, shutter and flip buttons. */
export function Viewfinder({ onPhoto, onUnavailable }: ViewfinderProps): ReactNode {
  const camera = useRef<CameraView>(null);
  const frame = useRef<View>(null);
  const showing = useIsAppShowing();
  const [room, onLayout] = useMeasuredSize();
  const [ready, setReady] = useState(false);
  const [facing, setFacing] = useState<'back' | 'front'>('back');
  const [flash, setFlash] = useState<keyof typeof FLASH_MODES>('off');
  const [runAlone, capturing] = useOneAtATime();
  const otherFacing = facing === 'back' ? 'front' : 'back';
  if (ready && !showing) setReady(false);

  async function capture(): Promise<void> {
    const picture = await camera.current?.takePictureAsync({ quality: 0.92 }).catch(() => null);
    // Cancel drops a photo that is under way. Leaving the app stops only the camera, and keeps it.
    if (!frame.current) return;
    if (!picture) {
      showProblem(
        'The photo wasn’t taken',
        'Try again. If the phone is full, free some space first.',
      );
      return;
    }
    playHaptic();
    onPhoto({ uri: picture.uri, source: 'camera' });
  }

  return (
    <>
      <View onLayout={onLayout} style={styles.room}>
        {room && (
          <View
            ref={frame}
            style={[styles.frame, { width: Math.min(room.width, room.height * SENSOR_ASPECT) }]}
          >
            {showing && (
              <CameraView
                ref={camera}
                facing={facing}
                flash={flash}
                responsiveOrientationWhenOrientationLocked
                onCameraReady={() => setReady(true)}
                onMountError={onUnavailable}
                style={StyleSheet.absoluteFill}
              />
            )}
          </View>
        )}
      </View>
      <View style={styles.controls}>
        <IconButton
          round
          icon={FLASH_MODES[flash].icon}
          label={`Flash ${flash}`}
          onPress={() => setFlash(FLASH_MODES[flash].next)}
          style={styles.sideButton}
        />
        <Tappable
          aria-label="Take photo"
          disabled={!ready || capturing}
          onPress={() => void runAlone(capture)}
          style={styles.shutterRing}
        >
          <View style={styles.shutter} />
        </Tappable>
        <IconButton
          round
          icon="flipCamera"
          label={`Flip to the ${otherFacing} camera`}
          disabled={capturing}
          onPress={() => setFacing(otherFacing)}
          style={styles.sideButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: space.sm,
    marginHorizontal: space.lg,
  },
  frame: {
    ...leafCorners,
    aspectRatio: SENSOR_ASPECT,
    overflow: 'hidden',
    backgroundColor: colors.text,
  },
  controls: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    paddingVertical: space.md,
  },
  sideButton: { width: 52, height: 52 },
  shutterRing: {
    width: 78,
    height: 78,
    padding: space.xs,
    borderRadius: radius.pill,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.card,
  },
  shutter: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.accent },
});
