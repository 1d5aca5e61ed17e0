import { space, textStyles, touchTarget } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../controls/app-text';

const ARROWS_WIDTH = 2 * touchTarget + space.md;
/** How much further left than the arrows the Today button reaches. */
const TODAY_BUTTON_OVERHANG = 68;
/** "Wednesday", the longest title, fits beside the arrows at full size from this width up. */
const FULL_SIZE_ROOM = 250;
const LONG_LABEL = 12;

interface Props {
  label: string;
  title: string;
  variant: 'display' | 'title';
}

/** A small label over a serif title, with room on the right for the view's buttons. */
export function ViewHeading({ label, title, variant }: Props): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const room = width - 2 * space.lg - ARROWS_WIDTH;
  const shrink = Math.min(1, room / FULL_SIZE_ROOM);
  const tight = shrink < 0.9 && label.length > LONG_LABEL;
  return (
    <View style={styles.heading}>
      <View style={[styles.labelRow, fontScale > 1 && styles.besideLargeText]}>
        <AppText variant="label" color="accent" fitted style={tight && styles.tightLabel}>
          {label}
        </AppText>
      </View>
      <View style={styles.titleRow}>
        <AppText
          role="heading"
          variant={variant}
          fitted
          style={{ fontSize: textStyles[variant].fontSize * shrink }}
        >
          {title}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: space.lg, paddingRight: space.lg + ARROWS_WIDTH },
  labelRow: { height: touchTarget, marginRight: TODAY_BUTTON_OVERHANG, justifyContent: 'center' },
  besideLargeText: { paddingRight: 16 },
  tightLabel: { letterSpacing: -0.4 },
  titleRow: { minHeight: 50, marginTop: -2, justifyContent: 'center' },
});
