import type { Size } from '@stickleaf/types';
import type { ReactNode } from 'react';
import type { Page } from '../journal/journal';
import { useJournalState } from '../journal/use-journal';
import { NoteImage } from '../notes/note-image';
import { MissingImage } from './missing-image';
import { StickerImage } from './sticker-image';

/** A page's top item, fitted inside a box. */
export function PageCover({ page, box }: { page: Page; box: Size }): ReactNode {
  const cover = page.at(-1);
  const sticker = useJournalState(({ stickers }) => cover?.stickerId && stickers[cover.stickerId]);

  if (!cover) return null;
  if (cover.type === 'text') return <NoteImage key={cover.id} note={cover} box={box} rewrap />;
  if (!sticker) return <MissingImage size={box} />;
  const scale = Math.min(box.width / sticker.width, box.height / sticker.height);
  return <StickerImage sticker={sticker} side={Math.max(sticker.width, sticker.height) * scale} />;
}
