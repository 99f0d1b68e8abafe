import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { cornerRadius, createStyleHook, space } from '@shared/theme';

import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

export interface BannerContent {
  icon: IconName;
  title: string;
  detail?: string;
}

interface BannerProps extends BannerContent {
  /** Beside the text where there is room, else under it. */
  action?: ReactNode;
  onDismiss?: () => void;
}

export function Banner({ icon, title, detail, action, onDismiss }: BannerProps): ReactElement {
  const styles = useStyles();
  useAnnouncement(detail ? `${title}. ${detail}` : title);
  return (
    <View style={styles.banner}>
      <View role="alert" accessible style={styles.message}>
        <Icon name={icon} size={20} color="accent" />
        <View style={styles.text}>
          <ThemedText variant="detailStrong">{title}</ThemedText>
          {detail !== undefined && (
            <ThemedText variant="detail" color="muted" numberOfLines={8}>
              {detail}
            </ThemedText>
          )}
        </View>
      </View>
      {action || onDismiss ? (
        <View style={[styles.action, styles.controls]}>
          {action ? <View style={styles.action}>{action}</View> : null}
          {onDismiss && (
            <IconButton label="Dismiss" icon="close" color="muted" onPress={onDismiss} />
          )}
        </View>
      ) : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm + 2,
    borderRadius: cornerRadius.group,
    borderWidth: 1,
    borderColor: colors.separator,
    backgroundColor: colors.surface,
  },
  message: { flexGrow: 100, flexShrink: 1, flexBasis: 200, flexDirection: 'row', gap: space.sm },
  text: { flex: 1 },
  controls: { flexDirection: 'row', justifyContent: 'flex-end', gap: space.xs },
  action: { flexGrow: 1, flexShrink: 1 },
}));
