import { colors, space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EmptyState } from '../../shared/layout/empty-state';
import type { ReadingStatus } from './use-search-entries';

interface Props {
  status: ReadingStatus;
  hasQuery: boolean;
  hasMatches: boolean;
  onRetry(): void;
}

/** What follows the results, or stands in their place. */
export function SearchStatus({ status, hasQuery, hasMatches, onRetry }: Props): ReactNode {
  if (status === 'failed') {
    return (
      <EmptyState
        icon="problem"
        title="The journal couldn’t be read"
        message="Nothing was changed."
        action={{ label: 'Try again', onPress: onRetry }}
      />
    );
  }
  if (!hasQuery) {
    return (
      <EmptyState
        icon="history"
        title="Find a day"
        message="Type a word from one of your notes, or the name of a holiday."
      />
    );
  }
  if (status === 'reading') {
    return <ActivityIndicator aria-label="Searching" color={colors.accent} style={styles.busy} />;
  }
  return (
    !hasMatches && (
      <EmptyState
        icon="search"
        title="Nothing found"
        message="Try another word, or a part of one."
      />
    )
  );
}

const styles = StyleSheet.create({ busy: { margin: space.lg } });
