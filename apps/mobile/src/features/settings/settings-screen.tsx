import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useJournalState } from '../../shared/journal/use-journal';
import { SubScreen, useScrollPadding } from '../../shared/layout/sub-screen';
import { useLockSwitch } from '../../shared/lock/use-lock-switch';
import { useServices } from '../../shared/services';
import { NAME_AND_VERSION } from './app-version';
import { DeleteJournalRow } from './delete-journal-row';
import { NO_REGION } from './region-choices';
import { SettingsGroup } from './settings-group';
import { LinkRow, SettingsRow } from './settings-row';
import { SwitchRow } from './switch-row';

export function SettingsScreen(): ReactNode {
  const { journal, holidaySource } = useServices();
  const { regionCode, analyticsEnabled } = useJournalState((state) => state.prefs);
  const lock = useLockSwitch();
  const region = holidaySource.regions.find(({ code }) => code === regionCode) ?? NO_REGION;

  return (
    <SubScreen title="Settings">
      <ScrollView contentContainerStyle={useScrollPadding()}>
        <SettingsGroup title="Calendar">
          <LinkRow
            icon="region"
            label="Holiday region"
            value={region.name}
            href="/settings/region"
          />
        </SettingsGroup>
        <SettingsGroup title="Privacy">
          <SwitchRow
            icon="lock"
            label="Lock the journal"
            on={lock.enabled}
            onChange={lock.setEnabled}
          />
          <SwitchRow
            icon="statistics"
            label="Usage statistics"
            hint="Counts only, kept on this phone"
            on={analyticsEnabled}
            onChange={(on) => journal.setPrefs({ analyticsEnabled: on })}
          />
        </SettingsGroup>
        <SettingsGroup title="Your journal">
          <SettingsRow
            icon="noBackup"
            label="There is no backup"
            hint="The journal can’t be restored on a new phone or after the app is removed."
          />
          <DeleteJournalRow />
        </SettingsGroup>
        <SettingsGroup title="About">
          <LinkRow icon="info" label={NAME_AND_VERSION} value="Licences" href="/settings/about" />
        </SettingsGroup>
      </ScrollView>
    </SubScreen>
  );
}
