import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cornerRadius, createStyleHook, space } from '@shared/theme';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.iconCircle}>
        <Icon name={icon} size={30} color="accent" />
      </View>
      {title !== undefined && (
        <ThemedText role="heading" variant="title" style={styles.text}>
          {title}
        </ThemedText>
      )}
      <ThemedText color={title === undefined ? 'text' : 'muted'} style={styles.text}>
        {message}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.md },
  iconCircle: {
    width: 64,
    height: 64,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: cornerRadius.round,
    backgroundColor: colors.surface,
  },
  text: { maxWidth: 340, textAlign: 'center' },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
}));
