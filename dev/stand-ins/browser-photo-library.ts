import { showProblem } from '@stickleaf/mobile/src/shared/feedback/feedback';
import type { PhotoLibrary } from '@stickleaf/types';

const pickedUris: string[] = [];

function chooseFile(): Promise<File | undefined> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*,.heic,.heif', hidden: true });
  // Outside the document, the input could be collected while its dialog is open.
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      resolve(input.files?.[0]);
      input.remove();
    };
    input.click();
  });
}

export const browserPhotoLibrary: PhotoLibrary = {
  async pick() {
    const file = await chooseFile();
    if (!file) return null;
    const uri = URL.createObjectURL(file);
    pickedUris.push(uri);
    return { uri, source: 'library' };
  },
  takePendingPick: async () => null,
  async discardCopies() {
    for (const uri of pickedUris.splice(0)) URL.revokeObjectURL(uri);
  },
  async openCameraSettings() {
    showProblem(
      'Allow the camera in your browser',
      'Open the site settings beside the address, allow the camera, then open Camera again.',
    );
  },
};
