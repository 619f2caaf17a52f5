import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import House from 'lucide-react-native/icons/house';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PricesScreen } from '../../features/prices';
import { ProjectsScreen } from '../../features/projects';
import { SettingsScreen } from '../../features/settings';
import { usePalette } from '../../shared/ui';
import { tabScreen } from './screenLayouts';

const Tabs = createBottomTabNavigator();

function tab(title: string, Drawing: LucideIcon): BottomTabNavigationOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ color }) => <Drawing color={color} size={24} />,
  };
}

export function MainTabs(): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const options: BottomTabNavigationOptions = {
    headerShown: false,
    tabBarInactiveTintColor: palette['muted-foreground'],
    tabBarLabelStyle: {
      fontFamily: 'Inter',
      fontWeight: '500',
      fontSize: 11,
      lineHeight: 14,
      flexShrink: 0,
    },
  };
  return (
    <Tabs.Navigator screenOptions={options} screenLayout={tabScreen}>
      <Tabs.Screen
        name="Projects"
        component={ProjectsScreen}
        options={tab(t('projects.title'), House)}
      />
      <Tabs.Screen
        name="Prices"
        component={PricesScreen}
        options={tab(t('prices.title'), BookOpen)}
      />
      <Tabs.Screen
        name="Settings"
        component={SettingsScreen}
        options={tab(t('settings.title'), Settings)}
      />
    </Tabs.Navigator>
  );
}
