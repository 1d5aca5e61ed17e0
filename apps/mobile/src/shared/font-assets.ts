import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { DMMono_500Medium } from '@expo-google-fonts/dm-mono/500Medium';
import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Fraunces_400Regular } from '@expo-google-fonts/fraunces/400Regular';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import { Pacifico_400Regular } from '@expo-google-fonts/pacifico/400Regular';
import { PermanentMarker_400Regular } from '@expo-google-fonts/permanent-marker/400Regular';
import type { FontFamily } from '@stickleaf/tokens';

export const fontAssets: Record<FontFamily, number> = {
  Caveat_700Bold,
  DMMono_500Medium,
  DMSans_400Regular,
  DMSans_700Bold,
  Fraunces_400Regular,
  Fraunces_600SemiBold,
  Pacifico_400Regular,
  PermanentMarker_400Regular,
};
