import type { Services } from '@stickleaf/types';
import { loadAsync } from 'expo-font';
import { fontAssets } from '../../shared/font-assets';
import { createHolidayCalendar } from '../../shared/holidays/create-holiday-calendar';
import { createJournal } from '../../shared/journal/create-journal';
import type { AppServices } from '../../shared/services';
import { onlyWhenAllowed } from './counting';
import { firstPrefs } from './first-prefs';

export async function startUp(services: Services): Promise<AppServices | 'newerFormat'> {
  const [opened] = await Promise.all([services.store.open(), loadAsync(fontAssets)]);
  if (opened.status === 'newerFormat') return opened.status;

  const prefs = opened.prefs ?? (await firstPrefs(services));
  // On a full phone the journal still opens, and the next change of prefs stores these too.
  if (!opened.prefs) await services.store.savePrefs(prefs).catch(() => undefined);

  const journal = createJournal(services, prefs);
  const { today } = journal.state.getState();
  // Storage takes turns, so today's page is queued ahead of the counter's write, unless it is locked.
  const stopWatching = journal.watchDays(prefs.lockEnabled ? [] : [today]);
  stopWatching();

  const analytics = onlyWhenAllowed(
    services.analytics,
    () => journal.state.getState().prefs.analyticsEnabled,
  );
  analytics.track('appOpened', 1);

  const holidays = createHolidayCalendar(services);
  void holidays.load(prefs.regionCode, [today]);
  return { ...services, analytics, journal, holidays };
}
