import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useMonitoring } from '../api/monitoring';
import { navigationRef, TABS_ROUTE } from '../api/navigation';
import { Column, Row, ToastHost, useColors, useIsDark, useIsWide } from '../ui';
import { linking } from './linking';
import { hostScreen } from './screen-host';
import { SCREENS } from './screens';
import { TAB_BAR_HEIGHT, TabBar } from './tab-bar';

const [Stack, Tabs] = [createNativeStackNavigator(), createBottomTabNavigator()];
const hosted = SCREENS.map((screen) => ({ ...screen, component: hostScreen(screen) }));
const documentTitle = {
  formatter: (options?: { title?: string }) => [options?.title, 'Guilda Anime'].filter(Boolean).join(' · '),
};

function TabScreens(): ReactElement {
  const isWide = useIsWide();
  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => !isWide && <TabBar screenName={state.routes[state.index]?.name} />}
    >
      {hosted.map(
        ({ name, title, tab, component }) =>
          tab && <Tabs.Screen key={name} name={name} component={component} options={{ title }} />,
      )}
    </Tabs.Navigator>
  );
}

export function Navigation(): ReactElement {
  const [{ background }, isWide, insets] = [useColors(), useIsWide(), useSafeAreaInsets()];
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  useMonitoring();
  const [screenName, setScreenName] = useState<string>();
  const noteScreen = (): void => setScreenName(navigationRef.getCurrentRoute()?.name);

  return (
    <Row fill gap={0} align="stretch" style={{ backgroundColor: background }}>
      {isWide && <TabBar isRail screenName={screenName} />}
      <Column fill role="main">
        <NavigationContainer
          ref={navigationRef}
          linking={linking}
          theme={{ ...base, colors: { ...base.colors, background } }}
          documentTitle={documentTitle}
          onReady={noteScreen}
          onStateChange={noteScreen}
        >
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name={TABS_ROUTE} component={TabScreens} />
            {hosted.map(
              ({ name, title, tab, component }) =>
                !tab && <Stack.Screen key={name} name={name} component={component} options={{ title }} />,
            )}
          </Stack.Navigator>
        </NavigationContainer>
        <ToastHost position={{ bottom: insets.bottom + (isWide ? 24 : TAB_BAR_HEIGHT + 12) }} />
      </Column>
    </Row>
  );
}
