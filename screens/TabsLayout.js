import { Tabs } from 'expo-router/js-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '../components/Icon';
import { Colors } from '../constants/Colors';
import { Fonts } from '../constants/Fonts';
import { useTheme } from '../contexts/ThemeContext';
import { getText } from '../locales';

const TAB_BAR_HEIGHT = 56;

const TABS = [
  { route: 'index', name: 'scan', icon: 'scan-outline', isAlwaysDark: true },
  // Rendered while the camera starts, so that it opens without a loading state.
  { route: 'history', name: 'history', icon: 'time-outline', isPreloaded: true },
  { route: 'tools', name: 'tools', icon: 'construct-outline' },
  { route: 'settings', name: 'settings', icon: 'settings-outline' },
];

export default function TabsLayout() {
  const theme = useTheme();
  const insets = useSafeAreaInsets();

  function getTabOptions({ name, icon, isAlwaysDark, isPreloaded }) {
    const colors = isAlwaysDark ? Colors.dark : theme.colors;
    const title = getText(`common.tabs.${name}`);
    return {
      title,
      lazy: !isPreloaded,
      tabBarAccessibilityLabel: title,
      tabBarIcon: ({ color }) => <Icon name={icon} size={25} color={color} />,
      tabBarActiveTintColor: colors.tones.accent.text,
      tabBarInactiveTintColor: colors.secondary,
      tabBarLabelStyle: { fontFamily: Fonts.medium, fontSize: 11, lineHeight: 14 },
      tabBarStyle: {
        height: TAB_BAR_HEIGHT + insets.bottom,
        backgroundColor: colors.card,
        borderTopColor: colors.separator,
      },
    };
  }

  return (
    <Tabs screenOptions={{ headerShown: false, tabBarLabelPosition: 'below-icon' }}>
      {TABS.map((tab) => (
        <Tabs.Screen key={tab.route} name={tab.route} options={getTabOptions(tab)} />
      ))}
    </Tabs>
  );
}
