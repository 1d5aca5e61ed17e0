import type { DayKey, PickedPhoto } from '@stickleaf/types';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CameraScreen } from '../../features/camera/camera-screen';
import { CutoutScreen } from '../../features/cutout/cutout-screen';
import { StickerTray } from '../../features/tray/sticker-tray';
import { Covered } from '../../shared/layout/covered';
import { useServices } from '../../shared/services';
import { useOneAtATime } from '../../shared/use-one-at-a-time';
import { holdPhotoCopies } from '../../shared/photo-copies';
import { pickPhoto } from './pick-photo';
import { usePlacing } from './use-placing';

interface Props {
  day: DayKey;
  /** Skips the tray, and starts on this photo's cutout. */
  initialPhoto?: PickedPhoto;
  onClose(placementId?: string): void;
}

/** From + to a sticker on the page: the tray, the camera or the picker, then the cutout. */
export function StickerFlow({ day, initialPhoto, onClose }: Props): ReactNode {
  const services = useServices();
  const [photo, setPhoto] = useState(initialPhoto);
  const [cameraOpen, setCameraOpen] = useState(false);
  const [runAlone, picking] = useOneAtATime();
  const { saveDraft, placeSticker } = usePlacing(day, onClose);

  useEffect(() => holdPhotoCopies(services), [services]);
  useEffect(() => services.cutout.warmUp(), [services]);

  function cutOut(next: PickedPhoto): void {
    setPhoto(next);
    setCameraOpen(false);
  }

  async function openLibrary(): Promise<void> {
    const picked = await runAlone(() => pickPhoto(services));
    if (picked) cutOut(picked);
  }

  const openCamera = (): void => setCameraOpen(true);
  const leave = (): void => onClose();

  return (
    <View style={StyleSheet.absoluteFill}>
      {/* What opened the camera stays beneath it, so that backing out loses nothing. */}
      <Covered when={cameraOpen}>
        {photo ? (
          <CutoutScreen
            key={photo.uri}
            photo={photo}
            onSave={saveDraft}
            onRetry={photo.source === 'camera' ? openCamera : openLibrary}
            onCancel={leave}
          />
        ) : (
          <StickerTray
            picking={picking}
            onCamera={openCamera}
            onLibrary={openLibrary}
            onPlace={placeSticker}
            onClose={leave}
          />
        )}
      </Covered>
      {cameraOpen && (
        <CameraScreen
          onPhoto={cutOut}
          onLibrary={openLibrary}
          onCancel={() => setCameraOpen(false)}
        />
      )}
    </View>
  );
}
