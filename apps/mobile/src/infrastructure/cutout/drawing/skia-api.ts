import type { Skia } from '@shopify/react-native-skia';

// The package's root needs React Native, so the enums come from the part that also loads in Node.
export {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FillType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia/lib/commonjs/skia/types';

export type SkiaApi = typeof Skia;
