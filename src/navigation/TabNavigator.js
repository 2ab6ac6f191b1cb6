import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import TouchTarget from '../components/buttons/TouchTarget.js';
import Icon from '../components/display/Icon.js';
import BoardScreen from '../screens/board/BoardScreen.js';
import ClaimsScreen from '../screens/claims/ClaimsScreen.js';
import SettingsScreen from '../screens/settings/SettingsScreen.js';
import { colors, sizes, typography } from '../theme/index.js';

const Tabs = createBottomTabNavigator();

const ICON_BY_ROUTE = { Board: 'speedometer', Claims: 'file-tray-full', Settings: 'settings' };

/** Replaces the library's button, so that a tab has the double tap guard too. */
function renderTabButton({
  'aria-label': label,
  'aria-selected': isSelected,
  role,
  onPress,
  style,
  children,
}) {
  return (
    <TouchTarget
      role={role}
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={style}
    >
      {children}
    </TouchTarget>
  );
}

export default function TabNavigator() {
  const insets = useSafeAreaInsets();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    tabBarAccessibilityLabel: route.name,
    tabBarActiveTintColor: colors.primary,
    tabBarInactiveTintColor: colors.placeholder,
    tabBarButton: renderTabButton,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: { ...typography.chip, fontFamily: 'System' },
    tabBarStyle: { height: sizes.tabBar + insets.bottom },
    tabBarIcon: ({ focused, color }) => (
      <Icon
        name={ICON_BY_ROUTE[route.name] + (focused ? '' : '-outline')}
        size={24}
        color={color}
      />
    ),
  });

  return (
    <Tabs.Navigator screenOptions={getScreenOptions}>
      <Tabs.Screen name="Board" component={BoardScreen} />
      <Tabs.Screen name="Claims" component={ClaimsScreen} />
      <Tabs.Screen name="Settings" component={SettingsScreen} />
    </Tabs.Navigator>
  );
}
