import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { SubScreen } from '../../shared/layout/sub-screen';
import { useCountVisits } from '../../shared/navigation/use-count-visits';
import { lastQuery } from '../../shared/search/last-query';
import { SearchableList } from '../../shared/search/searchable-list';
import { wordsOf } from '../../shared/search/text-matching';
import { findMatches, MATCHES_PER_STRETCH, type SearchEntry } from './search-entries';
import { SearchResult } from './search-result';
import { SearchStatus } from './search-status';
import { useAnnouncedCount } from './use-announced-count';
import { useSearchEntries } from './use-search-entries';

const idOf = ({ id }: SearchEntry): string => id;
const renderResult = ({ item }: { item: SearchEntry }): ReactElement => (
  <SearchResult entry={item} />
);

export function SearchScreen(): ReactNode {
  useCountVisits('searchOpened');
  const { entries, status, retry } = useSearchEntries();
  const typed = useStore(lastQuery);
  const [limit, setLimit] = useState(MATCHES_PER_STRETCH);

  const query = useDeferredValue(typed);
  const words = useMemo(() => wordsOf(query), [query]);
  const matches = useMemo(() => findMatches(entries, words, limit), [entries, words, limit]);
  useAnnouncedCount(words, status === 'done' ? matches.length : null);

  function search(text: string): void {
    lastQuery.setState(text);
    setLimit(MATCHES_PER_STRETCH);
  }

  return (
    <SubScreen title="Search">
      <SearchableList
        field={{ label: 'Search notes', value: typed, onChangeText: search, autoFocus: true }}
        data={matches}
        keyExtractor={idOf}
        renderItem={renderResult}
        onEndReached={() => setLimit(matches.length + MATCHES_PER_STRETCH)}
        ListFooterComponent={
          <SearchStatus
            status={status}
            hasQuery={words.length > 0}
            hasMatches={matches.length > 0}
            onRetry={retry}
          />
        }
      />
    </SubScreen>
  );
}
