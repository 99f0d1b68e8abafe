import Ionicons from '@expo/vector-icons/Ionicons';
import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { darkTheme, textVariants, useTheme } from '@shared/theme';
import type { IconName } from '@shared/ui/Icon';

const TABS: { name: string; title: string; icon: IconName; activeIcon: IconName }[] = [
  { name: 'index', title: 'Connect', icon: 'desktop-outline', activeIcon: 'desktop' },
  { name: 'camera', title: 'Camera', icon: 'videocam-outline', activeIcon: 'videocam' },
  { name: 'account', title: 'Account', icon: 'person-circle-outline', activeIcon: 'person-circle' },
];

export function MainTabs(): ReactElement {
  const theme = useTheme();
  return (
    <Tabs
      screenOptions={({ route }) => {
        const { colors } = route.name === 'camera' ? darkTheme : theme;
        return {
          headerShown: false,
          tabBarActiveTintColor: colors.accent,
          tabBarInactiveTintColor: colors.muted,
          tabBarIconStyle: { height: 24 },
          tabBarLabelStyle: { ...textVariants.tag, fontWeight: 'normal' },
          tabBarStyle: { backgroundColor: colors.background, borderColor: colors.separator },
        };
      }}
    >
      {TABS.map(({ name, title, icon, activeIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused, color }) => (
              <Ionicons aria-hidden name={focused ? activeIcon : icon} size={22} color={color} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
