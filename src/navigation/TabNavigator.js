import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Icon from '../components/Icon';
import { colors, SYSTEM_FONT_FAMILY } from '../constants/theme';
import HomeScreen from '../screens/HomeScreen';
import DeferredScreen from './DeferredScreen';

const Tab = createBottomTabNavigator();
const TAB_BAR_HEIGHT = 56;
const TAB_ICONS = { Home: 'home', Lessons: 'school', Recordings: 'albums', Settings: 'settings' };

export default function TabNavigator() {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    title: t(`screens.${route.name}`),
    tabBarInactiveTintColor: colors.textMuted,
    tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
    tabBarLabelStyle: { fontFamily: SYSTEM_FONT_FAMILY, fontSize: 11, lineHeight: 15 },
    tabBarIcon: ({ focused, color }) => (
      <Icon name={`${TAB_ICONS[route.name]}${focused ? '' : '-outline'}`} size={22} color={color} />
    ),
  });

  return (
    <Tab.Navigator screenOptions={getScreenOptions}>
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Lessons" component={DeferredScreen} />
      <Tab.Screen name="Recordings" component={DeferredScreen} />
      <Tab.Screen name="Settings" component={DeferredScreen} />
    </Tab.Navigator>
  );
}
