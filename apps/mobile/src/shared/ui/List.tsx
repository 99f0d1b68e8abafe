import { Children, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import {
  type ColorToken,
  cornerRadius,
  createStyleHook,
  MIN_TARGET_SIZE,
  space,
} from '@shared/theme';

import { Icon, type IconName } from './Icon';
import { ThemedText } from './ThemedText';

interface ListCellProps {
  index: number;
  count: number;
  children: ReactNode;
}

/** One slice of an inset group, so that a virtualized list looks like a ListSection. */
export function ListCell({ index, count, children }: ListCellProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.cell,
        index === 0 ? styles.firstCell : styles.separatedCell,
        index === count - 1 && styles.lastCell,
      ]}
    >
      {children}
    </View>
  );
}

interface ListSectionProps {
  title?: string;
  footer?: string;
  children: ReactNode;
}

export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  const styles = useStyles();
  const rows = Children.toArray(children) as ReactElement[];
  return (
    <View>
      {title !== undefined && (
        <ThemedText role="heading" variant="detailStrong" color="muted" style={styles.title}>
          {title}
        </ThemedText>
      )}
      {rows.map((row, index) => (
        <ListCell key={row.key} index={index} count={rows.length}>
          {row}
        </ListCell>
      ))}
      {footer !== undefined && (
        <ThemedText variant="detail" color="muted" style={styles.footer}>
          {footer}
        </ThemedText>
      )}
    </View>
  );
}

interface ListRowProps {
  title: string;
  titleColor?: ColorToken;
  detail?: string;
  icon?: IconName;
  iconColor?: ColorToken;
  /** Extra lines under the detail. */
  children?: ReactNode;
  /** A separate control at the end of the row. */
  accessory?: ReactNode;
  disabled?: boolean;
  onPress?: () => void;
  onLongPress?: () => void;
}

export function ListRow({
  title,
  titleColor = 'text',
  detail,
  icon,
  iconColor = 'muted',
  children,
  accessory,
  disabled = false,
  onPress,
  onLongPress,
}: ListRowProps): ReactElement {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={disabled ? 'outline' : iconColor} />}
      <View style={styles.text}>
        <ThemedText color={disabled ? 'outline' : titleColor} numberOfLines={3}>
          {title}
        </ThemedText>
        {detail !== undefined && (
          <ThemedText variant="detail" color="muted">
            {detail}
          </ThemedText>
        )}
        {children}
      </View>
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Pressable
          role="button"
          disabled={disabled}
          onPress={onPress}
          onLongPress={onLongPress}
          style={({ pressed }) => [styles.content, pressed && styles.pressed]}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible style={styles.content}>
          {content}
        </View>
      )}
      {accessory ? <View style={styles.accessory}>{accessory}</View> : null}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  title: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm },
  cell: { backgroundColor: colors.surface, overflow: 'hidden' },
  firstCell: { borderTopLeftRadius: cornerRadius.group, borderTopRightRadius: cornerRadius.group },
  lastCell: {
    borderBottomLeftRadius: cornerRadius.group,
    borderBottomRightRadius: cornerRadius.group,
  },
  separatedCell: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.separator },
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pressed: { backgroundColor: colors.control },
  text: { flex: 1, gap: 2 },
  accessory: { minWidth: MIN_TARGET_SIZE, marginRight: space.sm },
}));
