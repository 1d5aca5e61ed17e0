import { colors } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { askToConfirm, showToast, type Question } from '../../shared/feedback/feedback';
import { playHaptic } from '../../shared/feedback/haptics';
import { clearImageCaches } from '../../shared/image-caches';
import { returnToDay } from '../../shared/navigation/return-to-day';
import { discardPhotoCopies } from '../../shared/photo-copies';
import { lastQuery } from '../../shared/search/last-query';
import { useServices } from '../../shared/services';
import { useOneAtATime } from '../../shared/use-one-at-a-time';
import { SettingsRow } from './settings-row';

const QUESTION: Question = {
  title: 'Delete all journal data?',
  message:
    'Every page, note and sticker will be removed. There is no backup, so this can’t be undone.',
  confirmLabel: 'Delete',
  destructive: true,
  typedWord: 'DELETE',
};

export function DeleteJournalRow(): ReactNode {
  const services = useServices();
  const { journal } = services;
  const [askAlone] = useOneAtATime();
  const [deleteAlone, deleting] = useOneAtATime();

  async function deleteJournal(): Promise<void> {
    if (!(await journal.deleteEverything())) return;
    lastQuery.setState('');
    // The journal is gone by now, so a cache that won't clear must not stop the rest.
    await Promise.allSettled([discardPhotoCopies(services), clearImageCaches()]);
    playHaptic('firm');
    showToast('Journal deleted');
    returnToDay(journal.state.getState().today);
  }

  async function askThenDelete(): Promise<void> {
    if (await askToConfirm(QUESTION)) await deleteAlone(deleteJournal);
  }

  return (
    <SettingsRow
      icon="trash"
      label="Delete all journal data"
      color="destructive"
      onPress={() => askAlone(askThenDelete)}
      trailing={deleting && <ActivityIndicator aria-label="Deleting" color={colors.destructive} />}
    />
  );
}
