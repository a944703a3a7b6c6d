import {
  mdiChevronDown,
  mdiChevronLeft,
  mdiChevronRight,
  mdiChevronUp,
  mdiClose,
  mdiMenuDown,
  mdiMenuUp,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Icon } from '../Icon';
import { darkTheme, lightTheme } from './theme';

/** The icons that Paper's own components request by name. Any other name is an SVG path. */
const iconPathsByName: Record<string, string> = {
  'chevron-down': mdiChevronDown,
  'chevron-left': mdiChevronLeft,
  'chevron-right': mdiChevronRight,
  'chevron-up': mdiChevronUp,
  'menu-down': mdiMenuDown,
  'menu-up': mdiMenuUp,
  close: mdiClose,
};

const paperSettings = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon path={iconPathsByName[name] ?? name} size={size} color={color} />
  ),
};

/** `PaperProvider` also provides the safe-area insets. */
export function AppThemeProvider({ children }: { children: ReactNode }) {
  const isDark = useColorScheme() === 'dark';
  return (
    <PaperProvider theme={isDark ? darkTheme : lightTheme} settings={paperSettings}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </PaperProvider>
  );
}
