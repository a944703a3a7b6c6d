import { mdiArrowLeft, mdiChevronLeft } from '@mdi/js';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { spacing } from './theme/tokens';

interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  actions?: ReactNode;
}

const backIcon = Platform.OS === 'ios' ? mdiChevronLeft : mdiArrowLeft;

// The header does not scroll, so unbounded text scaling would leave no room for the content.
const MAX_FONT_SCALE = 1.4;

export function ScreenHeader({ title, subtitle, onBack, actions }: ScreenHeaderProps) {
  return (
    <View style={styles.header}>
      {onBack !== undefined && <IconButton icon={backIcon} label="Back" onPress={onBack} />}
      <View style={[styles.titles, onBack === undefined && styles.titlesWithoutBack]}>
        <AppText
          variant="title"
          role="heading"
          aria-level={1}
          numberOfLines={3}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {title}
        </AppText>
        {subtitle !== undefined && (
          <AppText variant="secondary" maxFontSizeMultiplier={MAX_FONT_SCALE}>
            {subtitle}
          </AppText>
        )}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 72, padding: spacing.xs },
  titles: { flex: 1, padding: spacing.xs },
  titlesWithoutBack: { paddingStart: spacing.md },
});
