import { space } from '@stickleaf/tokens';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../shared/controls/button';
import { IconButton } from '../../shared/controls/icon-button';
import { Overlay } from '../../shared/layout/overlay';
import { Screen } from '../../shared/layout/screen';
import { useServices } from '../../shared/services';
import { CameraNotice } from './camera-notice';
import { useCameraAccess } from './use-camera-access';
import { Viewfinder, type ViewfinderProps } from './viewfinder';

interface Props extends Pick<ViewfinderProps, 'onPhoto'> {
  onLibrary(): void;
  onCancel(): void;
}

export function CameraScreen({ onPhoto, onLibrary, onCancel }: Props): ReactNode {
  const { photoLibrary } = useServices();
  const access = useCameraAccess();
  const [unavailable, setUnavailable] = useState(false);
  const state = unavailable ? 'unavailable' : access;

  return (
    <Overlay label="Camera" onDismiss={onCancel}>
      <Screen dotted>
        <View style={styles.topBar}>
          <IconButton icon="close" label="Cancel" onPress={onCancel} />
          {state === 'granted' && <Button label="Library" tone="link" onPress={onLibrary} />}
        </View>
        {state === 'granted' && (
          <Viewfinder onPhoto={onPhoto} onUnavailable={() => setUnavailable(true)} />
        )}
        {state === 'denied' && (
          <CameraNotice
            title="The camera is turned off"
            message="To take a photo here, allow camera access in Settings. Your photos never leave this phone."
          >
            <Button label="Open Settings" onPress={() => void photoLibrary.openCameraSettings()} />
            <Button label="Library" tone="plain" onPress={onLibrary} />
          </CameraNotice>
        )}
        {state === 'unavailable' && (
          <CameraNotice
            title="No camera is available"
            message="Another app may be using it. You can still make a sticker from your library."
          >
            <Button label="Library" onPress={onLibrary} />
            <Button label="Try again" tone="plain" onPress={() => setUnavailable(false)} />
          </CameraNotice>
        )}
      </Screen>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  topBar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: space.sm,
    paddingRight: space.md,
  },
});
