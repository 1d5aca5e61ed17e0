import type { SkPicture } from '@shopify/react-native-skia';
import { useAnimatedReaction, type DerivedValue } from 'react-native-reanimated';

const STILL_DRAWN_FOR_MS = 250;

/** The garbage collector can't see the images that a picture keeps alive, so it is in no hurry. */
export function useDisposeReplaced(picture: DerivedValue<SkPicture>): void {
  useAnimatedReaction(
    () => picture.get(),
    (current, replaced) => {
      if (replaced && replaced !== current)
        setTimeout(() => replaced.dispose(), STILL_DRAWN_FOR_MS);
    },
  );
}
