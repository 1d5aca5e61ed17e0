import { colors, leafCorners, space } from '@stickleaf/tokens';
import { dayOfTimestamp, formatDay, timeOfTimestamp, type Sticker } from '@stickleaf/types';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText } from '../../shared/controls/app-text';
import { Icon, type IconName } from '../../shared/controls/icon';
import { StickerImage } from '../../shared/stickers/sticker-image';
import { TrayButton } from './tray-button';

/** Half the gap between two cells. */
export const CELL_MARGIN = 5;

const ICON_SIZE = 26;
const READER_ACTIONS = [{ name: 'delete', label: 'Delete' }];

interface SourceTileProps {
  icon: IconName;
  label: string;
  side: number;
  busy?: boolean;
  onPress(): void;
}

export function SourceTile({ icon, label, side, busy, onPress }: SourceTileProps): ReactNode {
  return (
    <TrayButton
      aria-label={label}
      aria-busy={busy}
      onPress={onPress}
      style={[styles.cell, styles.tile, { height: side }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={ICON_SIZE} color="accent" />
      )}
      <AppText variant="strong" color="accent" fitted>
        {label}
      </AppText>
    </TrayButton>
  );
}

interface StickerCellProps {
  sticker: Sticker;
  side: number;
  onPlace(sticker: Sticker): void;
  onDelete(sticker: Sticker): void;
}

export function StickerCell({ sticker, side, onPlace, onDelete }: StickerCellProps): ReactNode {
  const day = formatDay(dayOfTimestamp(sticker.createdAt), 'D MMMM YYYY');
  return (
    <TrayButton
      testID="tray-sticker"
      aria-label={`Sticker from ${day}, ${timeOfTimestamp(sticker.createdAt)}`}
      accessibilityHint="Places it on the page"
      accessibilityActions={READER_ACTIONS}
      onAccessibilityAction={() => onDelete(sticker)}
      onPress={() => onPlace(sticker)}
      onLongPress={() => onDelete(sticker)}
      onDeleteKey={() => onDelete(sticker)}
      style={[styles.cell, { height: side }]}
    >
      <StickerImage sticker={sticker} side={side - space.md} />
    </TrayButton>
  );
}

const styles = StyleSheet.create({
  cell: { margin: CELL_MARGIN, alignItems: 'center', justifyContent: 'center' },
  tile: { ...leafCorners, gap: space.sm, backgroundColor: colors.wash },
  spinner: { height: ICON_SIZE },
});
