import {
  useIsFocused,
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { createContext, useContext, type ReactNode } from 'react';
import { ScreenLayout, type ScreenContentProps } from './ScreenLayout';
import { SnackbarOutlet } from './SnackbarProvider';

/** The element that every screen draws above its header. */
export const ScreenBannerContext = createContext<ReactNode>(null);

/** The frame of every route: header with Back, banner, content, snackbar and bottom action bar. */
export function Screen(props: ScreenContentProps) {
  const navigation = useNavigation();
  const route = useRoute();
  const isFirstRoute = useNavigationState((state) => state.routes[0]?.key === route.key);
  const isFocused = useIsFocused();
  const banner = useContext(ScreenBannerContext);
  return (
    <ScreenLayout
      {...props}
      onBack={isFirstRoute ? undefined : navigation.goBack}
      banner={isFocused && banner}
      overlay={isFocused && <SnackbarOutlet />}
    />
  );
}
