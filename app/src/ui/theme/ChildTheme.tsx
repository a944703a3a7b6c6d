import { useMemo, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { createChildTheme, useAppTheme } from './theme';

export function ChildTheme({ colour, children }: { colour: string; children: ReactNode }) {
  const { dark } = useAppTheme();
  const theme = useMemo(() => createChildTheme(colour, dark), [colour, dark]);
  return <ThemeProvider theme={theme}>{children}</ThemeProvider>;
}
