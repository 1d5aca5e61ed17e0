import type { Cutout, FileStore, LoadSubjectModel } from '@stickleaf/types';
import { PhotoFolder } from './photo-folder';
import { openPhotoSession, type CutoutTools, type PhotoSession } from './photo-session';

/** Keeps a model that loaded. After a failure, the next call tries again. */
function loadingOnce(load: LoadSubjectModel): LoadSubjectModel {
  let loading: ReturnType<LoadSubjectModel> | null = null;
  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = null;
      throw error;
    }));
}

export function createCutout({
  scratchFiles,
  ...tools
}: CutoutTools & { scratchFiles: FileStore }): Cutout {
  const loadSubjectModel = loadingOnce(tools.loadSubjectModel);
  const photos = new Map<string, { folder: PhotoFolder; session: Promise<PhotoSession> }>();
  let opened = 0;

  function open(imagePath: string): Promise<PhotoSession> {
    const known = photos.get(imagePath);
    if (known) return known.session;
    const folder = new PhotoFolder(scratchFiles, `cutout-${opened++}`);
    const session = openPhotoSession({ ...tools, loadSubjectModel }, folder, imagePath);
    photos.set(imagePath, { folder, session });
    return session;
  }

  return {
    // A failure shows when a photo needs the model.
    warmUp: () => void loadSubjectModel().catch(() => undefined),
    open,
    extract: async (imagePath) => (await open(imagePath)).extract(),
    async close(imagePath) {
      const photo = photos.get(imagePath);
      photos.delete(imagePath);
      await photo?.folder.close();
    },
  };
}
