import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Icon } from '../../shared/controls/icon';
import { useJournalState } from '../../shared/journal/use-journal';
import { EmptyState } from '../../shared/layout/empty-state';
import { SubScreen } from '../../shared/layout/sub-screen';
import { SearchableList } from '../../shared/search/searchable-list';
import { useServices } from '../../shared/services';
import { regionChoices } from './region-choices';
import { GroupSlice } from './settings-group';
import { SettingsRow } from './settings-row';

export function RegionScreen(): ReactNode {
  const { journal, holidaySource } = useServices();
  const chosen = useJournalState((state) => state.prefs.regionCode);
  // The order is fixed on arrival, so that rows stay put under the finger that chooses one.
  const [chosenOnArrival] = useState(chosen);
  const [query, setQuery] = useState('');
  const choices = regionChoices(holidaySource.regions, chosenOnArrival, query);

  function choose(regionCode: string | null): void {
    void journal.setPrefs({ regionCode });
    router.dismissTo('/settings');
  }

  return (
    <SubScreen title="Holiday region" parent="/settings">
      <SearchableList
        field={{ label: 'Search regions', value: query, onChangeText: setQuery }}
        data={choices}
        keyExtractor={({ name }) => name}
        renderItem={({ item: { code, name }, index }) => (
          <GroupSlice index={index} count={choices.length}>
            <SettingsRow
              role="radio"
              aria-checked={code === chosen}
              label={name}
              color={code === chosen ? 'accent' : 'text'}
              onPress={() => choose(code)}
              trailing={code === chosen && <Icon name="check" color="accent" />}
            />
          </GroupSlice>
        )}
        ListEmptyComponent={
          <EmptyState
            icon="region"
            title="No region found"
            message="Try its name in English. Some regions have no holiday list."
          />
        }
      />
    </SubScreen>
  );
}
