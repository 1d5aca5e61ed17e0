import { fontFamilies, space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Button } from '../../shared/controls/button';
import { IconBadge } from '../../shared/controls/icon-badge';
import { LeafMark } from '../../shared/controls/leaf-mark';
import { Screen } from '../../shared/layout/screen';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { useServices } from '../../shared/services';
import { WelcomeCollage } from './welcome-collage';

/** On a shorter screen the words are set smaller, to leave room for the stickers. */
const ROOMY_FROM_HEIGHT = 660;

const PRIVACY_POINTS = [
  {
    icon: 'lock',
    lead: 'Stays on this phone.',
    rest: 'No account, no\u00A0ads, nothing uploaded.',
  },
  {
    icon: 'noBackup',
    lead: 'No backup.',
    rest: 'Remove the app or change phones, and the journal is\u00A0gone.',
  },
] as const;

export function WelcomeScreen(): ReactNode {
  const { journal } = useServices();
  const [size, onLayout] = useMeasuredSize();
  const roomy = size === null || size.height >= ROOMY_FROM_HEIGHT;

  return (
    <Screen dotted onLayout={onLayout}>
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <WelcomeCollage />
        <View style={styles.name}>
          <LeafMark size={roomy ? 56 : 42} />
          <AppText role="heading" variant={roomy ? 'display' : 'title'} fitted style={styles.words}>
            Stickleaf
          </AppText>
        </View>
        <AppText variant="serif" color="quiet" style={!roomy && styles.smallTagline}>
          One page a day, made of stickers cut{'\u00A0'}from your own photos.
        </AppText>
        <View style={[styles.points, roomy && styles.roomyPoints]}>
          {PRIVACY_POINTS.map(({ icon, lead, rest }) => (
            <View key={icon} style={styles.point}>
              <IconBadge icon={icon} size={roomy ? 44 : 36} />
              <AppText variant={roomy ? 'body' : 'small'} style={styles.words}>
                <Text style={styles.lead}>{lead}</Text> {rest}
              </AppText>
            </View>
          ))}
        </View>
        {/* It scrolls with the rest, so that large text can't hide the warning above it. */}
        <Button
          label="Start"
          onPress={() => void journal.setPrefs({ welcomeSeen: true })}
          style={styles.start}
        />
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg },
  name: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginTop: space.sm,
    marginBottom: space.xs,
  },
  words: { flex: 1 },
  smallTagline: { fontSize: 17, lineHeight: 23 },
  points: { gap: space.sm, paddingVertical: space.md },
  roomyPoints: { gap: space.lg, paddingVertical: space.xl },
  point: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  lead: { fontFamily: fontFamilies.strong },
  start: { marginTop: space.sm },
});
