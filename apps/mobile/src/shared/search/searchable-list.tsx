import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useRef, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useScrollPadding } from '../layout/sub-screen';
import { SearchField, type SearchFieldProps } from './search-field';

interface Props<Item> extends FlashListProps<Item> {
  field: SearchFieldProps;
}

/** Left on, the list would follow an old row down the new results. */
const NO_ANCHORING = { disabled: true };

/** A search field over a recycled list, which returns to its top whenever the query changes. */
export function SearchableList<Item>({ field, ...listProps }: Props<Item>): ReactNode {
  const list = useRef<FlashListRef<Item>>(null);

  function search(text: string): void {
    field.onChangeText(text);
    list.current?.scrollToTop({ animated: false });
  }

  return (
    <>
      <SearchField {...field} onChangeText={search} />
      <FlashList
        {...listProps}
        ref={list}
        onScrollBeginDrag={() => Keyboard.dismiss()}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={NO_ANCHORING}
        contentContainerStyle={useScrollPadding()}
      />
    </>
  );
}
