import { duration } from '@stickleaf/tokens';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import bicycle from '../../../assets/stickers/bicycle.png';
import cat from '../../../assets/stickers/cat.png';
import coffee from '../../../assets/stickers/coffee.png';
import note from '../../../assets/stickers/note.png';
import tulips from '../../../assets/stickers/tulips.png';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';

/** The stickers are laid out on a board of this size, which is then scaled to the room there is. */
const BOARD = { width: 360, height: 330 };

const STICKERS = [
  { source: tulips, x: 66, y: 84, side: 160, degrees: -13 },
  { source: coffee, x: 290, y: 72, side: 140, degrees: 9 },
  { source: cat, x: 172, y: 172, side: 224, degrees: -2 },
  { source: bicycle, x: 280, y: 270, side: 156, degrees: -7 },
  { source: note, x: 76, y: 280, side: 146, degrees: -11 },
];

interface StickerProps {
  sticker: (typeof STICKERS)[number];
  order: number;
  scale: number;
}

/** Is pressed onto the paper in its turn. */
function CollageSticker({ sticker, order, scale }: StickerProps): ReactNode {
  const { source, x, y, side, degrees } = sticker;
  const lift = useSharedValue(1);
  const land = (): void =>
    lift.set(withDelay(order * duration.quick, withTiming(0, { duration: duration.slow })));
  const landing = useAnimatedStyle(() => ({
    opacity: 1 - lift.get(),
    transform: [{ rotate: `${degrees * (1 + lift.get())}deg` }, { scale: 1 + lift.get() / 4 }],
  }));
  const box = {
    left: (x - side / 2) * scale,
    top: (y - side / 2) * scale,
    width: side * scale,
    height: side * scale,
  };
  return (
    <Animated.View style={[styles.sticker, box, landing]}>
      <Image
        source={source}
        alt=""
        contentFit="contain"
        cachePolicy="memory"
        onLoad={land}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

export function WelcomeCollage(): ReactNode {
  const [room, onLayout] = useMeasuredSize();
  const scale = room && Math.min(room.width / BOARD.width, room.height / BOARD.height);
  return (
    <View aria-hidden onLayout={onLayout} style={styles.room}>
      {scale !== null && (
        <View style={[styles.board, { width: BOARD.width * scale, height: BOARD.height * scale }]}>
          {STICKERS.map((sticker, order) => (
            <CollageSticker key={order} sticker={sticker} order={order} scale={scale} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flexGrow: 1, minHeight: 140, alignItems: 'center', justifyContent: 'center' },
  board: { position: 'absolute', pointerEvents: 'none' },
  sticker: { position: 'absolute' },
});
