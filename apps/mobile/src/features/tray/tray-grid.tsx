import { useBottomSheetScrollableCreator } from '@gorhom/bottom-sheet';
import { FlashList } from '@shopify/flash-list';
import { space } from '@stickleaf/tokens';
import type { PhotoSource, Sticker } from '@stickleaf/types';
import { useEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useJournalState } from '../../shared/journal/use-journal';
import { EmptyState } from '../../shared/layout/empty-state';
import { useMeasuredSize } from '../../shared/layout/use-measured-size';
import { useScreenEdges } from '../../shared/layout/use-screen-edges';
import { useServices } from '../../shared/services';
import { CELL_MARGIN, SourceTile, StickerCell } from './tray-cells';
import { useDeleteSticker } from './use-delete-sticker';

type Cell = PhotoSource | Sticker;

const LEAST_COLUMNS = 3;
const WIDEST_COLUMN = 140;
const SIDE_PADDING = space.lg - CELL_MARGIN;

const keyOf = (cell: Cell): string => (typeof cell === 'string' ? cell : cell.id);
const kindOf = (cell: Cell): string => typeof cell;

export interface TrayGridProps {
  /** The picker is open, or is still fetching the chosen photo. */
  picking: boolean;
  onCamera(): void;
  onLibrary(): void;
  onPlace(sticker: Sticker): void;
}

export function TrayGrid({ picking, onCamera, onLibrary, onPlace }: TrayGridProps): ReactNode {
  const { journal } = useServices();
  const sheet = useJournalState((state) => state.sheet);
  const deleteSticker = useDeleteSticker();
  const Scrollable = useBottomSheetScrollableCreator();
  const [size, onLayout] = useMeasuredSize();
  const { bottom } = useScreenEdges();

  const cells = useMemo((): Cell[] => ['camera', 'library', ...(sheet?.stickers ?? [])], [sheet]);
  const empty = sheet?.total === 0;
  const unread = sheet === null;
  useEffect(() => {
    if (unread) void journal.readMoreOfSheet();
  }, [journal, unread]);

  const width = (size?.width ?? 0) - 2 * SIDE_PADDING;
  const columns = Math.max(LEAST_COLUMNS, Math.ceil(width / WIDEST_COLUMN));
  const side = Math.floor(width / columns) - 2 * CELL_MARGIN;

  function renderCell({ item }: { item: Cell }): ReactElement {
    switch (item) {
      case 'camera':
        return <SourceTile icon="camera" label="Camera" side={side} onPress={onCamera} />;
      case 'library':
        return (
          <SourceTile
            icon="library"
            label="Library"
            side={side}
            busy={picking}
            onPress={onLibrary}
          />
        );
      default:
        return (
          <StickerCell sticker={item} side={side} onPlace={onPlace} onDelete={deleteSticker} />
        );
    }
  }

  return (
    <View onLayout={onLayout} style={styles.fill}>
      {size && (
        <FlashList
          data={cells}
          numColumns={empty ? cells.length : columns}
          keyExtractor={keyOf}
          getItemType={kindOf}
          renderItem={renderCell}
          renderScrollComponent={Scrollable}
          onEndReached={() => void journal.readMoreOfSheet()}
          onEndReachedThreshold={2}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingHorizontal: SIDE_PADDING, paddingBottom: bottom }}
          ListFooterComponent={
            empty ? (
              <EmptyState
                icon="photo"
                title="Make your first sticker"
                message="Take a photo, or pick one."
              />
            ) : null
          }
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
