import {
  DarkTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useTranslation } from 'react-i18next';
import { colors } from '../constants/theme';
import { DeferredProvider } from './DeferredContext';
import DeferredScreen from './DeferredScreen';
import TabNavigator from './TabNavigator';
import { useAdsBetweenScreens } from './useAdsBetweenScreens';

const Stack = createStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.amber,
    background: colors.background,
    card: colors.panel,
    border: colors.glassBorder,
  },
};

const LINKING = {
  prefixes: ['amberfret://'],
  config: {
    // A screen opened by a link gets the tabs below it, so Back always leads somewhere.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: { Home: '', Lessons: 'lessons', Recordings: 'recordings', Settings: 'settings' },
      },
      Play: 'play',
      Lesson: 'lessons/:id',
      LiveInput: 'live',
      Recording: 'recordings/:id',
      Vip: 'vip',
    },
  },
};

const HOME_STATE = { routes: [{ name: 'Tabs' }] };
// Without flex, a browser lets a card grow with its content instead of scrolling it.
const SCREEN_OPTIONS = { headerShown: false, cardStyle: { flex: 1 } };
// A slide along a string must not swipe back, and the rotation is transition enough.
const NECK_OPTIONS = { gestureEnabled: false, animation: 'none' };

export default function RootNavigator({ adSlot, startsAtHome }) {
  const { t } = useTranslation();
  const navigationRef = useNavigationContainerRef();
  const offerAd = useAdsBetweenScreens(adSlot, navigationRef);
  const formatTitle = (options, route) =>
    `${t(`screens.${route?.name ?? 'Home'}`)} · ${t('common.appName')}`;

  return (
    <NavigationContainer
      ref={navigationRef}
      onStateChange={offerAd}
      theme={THEME}
      linking={LINKING}
      initialState={startsAtHome ? HOME_STATE : undefined}
      documentTitle={{ formatter: formatTitle }}
    >
      <DeferredProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Play" options={NECK_OPTIONS} component={DeferredScreen} />
          <Stack.Screen name="LiveInput" component={DeferredScreen} />
          <Stack.Screen name="Recording" component={DeferredScreen} />
          <Stack.Screen name="Lesson" options={NECK_OPTIONS} component={DeferredScreen} />
          <Stack.Screen name="Vip" component={DeferredScreen} />
        </Stack.Navigator>
      </DeferredProvider>
    </NavigationContainer>
  );
}
