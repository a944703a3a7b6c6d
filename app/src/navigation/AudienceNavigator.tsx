import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { ErrorBoundary } from '../screens/error/ErrorBoundary';
import { RouteErrorScreen } from '../screens/error/ErrorScreens';
import { OfflineBanner } from '../screens/offline/OfflineBanner';
import { ScreenStateProvider } from '../state/ScreenStateProvider';
import { ConfirmProvider } from '../ui/ConfirmProvider';
import { ScreenBannerContext } from '../ui/Screen';
import { SnackbarProvider } from '../ui/SnackbarProvider';
import { createNavigationTheme, useAppTheme } from '../ui/theme/theme';
import { createLinking } from './createLinking';
import { LazyScreen } from './LazyScreen';
import type { Audience } from './RouteDefinition';
import { getInitialRoute, getRoutes } from './routeTable';

const Stack = createNativeStackNavigator();

const screenOptions = {
  headerShown: false,
  // From iOS 26 any swipe goes back by default, which would capture drags on charts and sliders.
  fullScreenGestureEnabled: false,
};

interface AudienceNavigatorProps {
  audience: Audience;
}

/** One audience's stack of routes. */
export function AudienceNavigator({ audience }: AudienceNavigatorProps) {
  const navigationTheme = createNavigationTheme(useAppTheme());
  return (
    <ScreenBannerContext value={<OfflineBanner />}>
      <SnackbarProvider>
        <ConfirmProvider>
          <NavigationContainer theme={navigationTheme} linking={createLinking(audience)}>
            <Stack.Navigator
              initialRouteName={getInitialRoute(audience).name}
              screenOptions={screenOptions}
            >
              {getRoutes(audience).map((route) => (
                <Stack.Screen key={route.name} name={route.name} options={{ title: route.title }}>
                  {(screenProps) => (
                    <ErrorBoundary fallback={RouteErrorScreen}>
                      <ScreenStateProvider>
                        <LazyScreen route={route} screenProps={screenProps} />
                      </ScreenStateProvider>
                    </ErrorBoundary>
                  )}
                </Stack.Screen>
              ))}
            </Stack.Navigator>
          </NavigationContainer>
        </ConfirmProvider>
      </SnackbarProvider>
    </ScreenBannerContext>
  );
}
