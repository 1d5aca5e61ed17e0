import type { Note, Size } from '@stickleaf/types';
import { Image } from 'expo-image';
import { useEffect, useState, type ReactNode } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useServices } from '../services';
import { sizeWithShadow } from '../stickers/artwork';
import { rasterise } from '../stickers/raster';
import { makeNoteArtwork } from './note-artwork';
import { loadTypefaces, type Typefaces } from './note-typefaces';

const MOST_ENLARGED = 1.15;

interface Props {
  note: Note;
  box: Size;
  /** Wraps the text to suit the box, not as it wraps on the page. */
  rewrap?: boolean;
}

interface Rendered {
  uri: string;
  size: Size;
}

function render({ note, box, rewrap }: Props, typefaces: Typefaces): Rendered {
  const aspect = rewrap ? box.width / box.height : undefined;
  const { shape, picture, dispose } = makeNoteArtwork(note, typefaces, aspect);
  const { width, height } = sizeWithShadow(shape);
  const scale = Math.min(MOST_ENLARGED, box.width / shape.width, box.height / shape.height);
  const image = rasterise({ width, height }, scale * PixelRatio.get(), (canvas) =>
    canvas.drawPicture(picture),
  );
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  dispose();
  return { uri, size: { width: width * scale, height: height * scale } };
}

/** A die-cut note centred in a box, as a plain view: a canvas for each would cost a GPU surface. */
export function NoteImage({ note, box: { width, height }, rewrap }: Props): ReactNode {
  const { fallbackFontsFor } = useServices();
  const [rendered, setRendered] = useState<Rendered>();
  const { text, fontId, colorHex } = note;

  useEffect(() => {
    let wanted = width > 0 && height > 0;
    void loadTypefaces(fontId, fallbackFontsFor(text)).then((typefaces) => {
      const props = { note: { text, fontId, colorHex }, box: { width, height }, rewrap };
      if (wanted) setRendered(render(props, typefaces));
    });
    return () => {
      wanted = false;
    };
  }, [text, fontId, colorHex, width, height, rewrap, fallbackFontsFor]);

  return (
    <View role="img" aria-label={text} style={[styles.box, { width, height }]}>
      <View aria-hidden>
        {rendered && <Image source={rendered.uri} cachePolicy="none" style={rendered.size} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
