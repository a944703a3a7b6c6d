import {
  mdiAlertCircleOutline,
  mdiAlertOutline,
  mdiCheckCircleOutline,
  mdiChevronRight,
  mdiInformationOutline,
} from '@mdi/js';
import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { Icon } from './Icon';
import { getStatusColours, type StatusTone } from './statusColours';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';
import { useAnnouncement } from './useAnnouncement';

const iconsByTone: Record<StatusTone, string> = {
  neutral: mdiInformationOutline,
  info: mdiInformationOutline,
  success: mdiCheckCircleOutline,
  warning: mdiAlertOutline,
  error: mdiAlertCircleOutline,
};

interface NoticeProps {
  tone?: StatusTone;
  title?: string;
  message?: string;
  icon?: string;
  /** Makes the whole notice one button. Do not combine it with `children`. */
  onPress?: () => void;
  /** Buttons below the message. */
  children?: ReactNode;
}

export function Notice({ tone = 'info', title, message, icon, onPress, children }: NoticeProps) {
  const { fill, accent } = getStatusColours(useAppTheme(), tone);
  const isAlert = tone === 'error';
  useAnnouncement(isAlert ? (title ?? message) : undefined);

  const style = [styles.notice, { backgroundColor: fill }];
  const summary = (
    <View style={styles.summary}>
      <Icon path={icon ?? iconsByTone[tone]} color={accent} />
      <View style={styles.text}>
        {title !== undefined && <AppText variant="label">{title}</AppText>}
        {message !== undefined && (
          <AppText variant={title === undefined ? 'body' : 'secondary'}>{message}</AppText>
        )}
      </View>
      {onPress !== undefined && <Icon path={mdiChevronRight} color={accent} />}
    </View>
  );

  if (onPress !== undefined) {
    return (
      <TouchableRipple borderless role="button" onPress={() => onPress()} style={style}>
        {summary}
      </TouchableRipple>
    );
  }
  return (
    <View role={isAlert ? 'alert' : 'status'} style={style}>
      {summary}
      {Children.toArray(children).length > 0 && <ButtonRow>{children}</ButtonRow>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: layout.cornerRadius, padding: spacing.md, gap: spacing.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
