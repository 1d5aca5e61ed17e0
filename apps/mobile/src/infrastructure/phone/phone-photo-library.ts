import type { PhotoLibrary, PickedPhoto } from '@stickleaf/types';
import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { Linking } from 'react-native';

/** Where the three libraries write, under the cache folder, on both systems. */
const COPY_FOLDERS = ['ImagePicker', 'Camera', 'ImageManipulator'];

function photoOf(result: Awaited<ReturnType<typeof getPendingResultAsync>>): PickedPhoto | null {
  const asset = result && 'assets' in result ? result.assets?.[0] : undefined;
  return asset ? { uri: asset.uri, source: 'library' } : null;
}

export const phonePhotoLibrary: PhotoLibrary = {
  // The system's picker runs outside the app, so no permission is asked for.
  pick: () =>
    launchImageLibraryAsync({
      mediaTypes: 'images',
      // With any other quality or representation, the picker decodes the photo at full size.
      quality: 1,
      preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    }).then(photoOf),
  takePendingPick: () => getPendingResultAsync().then(photoOf),
  async discardCopies() {
    for (const name of COPY_FOLDERS) {
      const folder = new Directory(Paths.cache, name);
      if (folder.exists) folder.delete();
    }
    await Image.clearDiskCache();
  },
  openCameraSettings: () => Linking.openSettings(),
};
