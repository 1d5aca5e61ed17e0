import { space } from '@stickleaf/tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../controls/app-text';
import { Button } from '../controls/button';
import type { IconName } from '../controls/icon';
import { IconBadge } from '../controls/icon-badge';

export interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

/** Says why there is nothing to show, and what to do next. */
export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.centre}>
      <IconBadge icon={icon} size={56} />
      <AppText role="heading" variant="heading" centered>
        {title}
      </AppText>
      <AppText color="quiet" centered>
        {message}
      </AppText>
      {action && <Button {...action} pill style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.lg,
    paddingHorizontal: space.xl,
  },
  action: { marginTop: space.md },
});
