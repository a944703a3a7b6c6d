import { mdiChevronRight } from '@mdi/js';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAppTheme } from './theme/theme';
import { layout, spacing, wrappingItem } from './theme/tokens';
import { useFontScale } from './useFontScale';

/** With less room than this for the text, `trailing` wraps below it. */
const MIN_TEXT_WIDTH = 108;

interface ListRowProps {
  title: string;
  description?: string;
  icon?: string;
  leading?: ReactNode;
  /** Defaults to a chevron when `onPress` is set. */
  trailing?: ReactNode;
  /** Makes the whole row one button, so `trailing` must contain no other control. */
  onPress?: () => void;
  accessibilityLabel?: string;
  /** Further lines below `description`. */
  children?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
  children,
}: ListRowProps) {
  const { colors } = useAppTheme();
  const fontScale = useFontScale();
  const hasChevron = onPress !== undefined && trailing === undefined;
  const content = (
    <View style={[styles.row, { borderBottomColor: colors.outlineVariant }]}>
      {icon !== undefined && <Icon path={icon} color={colors.primary} />}
      {leading}
      <View style={styles.body}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText>{title}</AppText>
          {Boolean(description) && <AppText variant="secondary">{description}</AppText>}
          {children}
        </View>
        {trailing}
      </View>
      {hasChevron && <Icon path={mdiChevronRight} color={colors.onSurfaceVariant} />}
    </View>
  );

  if (onPress === undefined) {
    return content;
  }
  return (
    <TouchableRipple role="button" aria-label={accessibilityLabel} onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: layout.touchTarget + spacing.sm,
    paddingVertical: spacing.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
  },
  text: wrappingItem,
});
