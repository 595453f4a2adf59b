import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { FC, ReactElement } from 'react';
import { DomainListScreen } from '../../screens/domains/DomainListScreen';
import { SettingsScreen } from '../../screens/settings/SettingsScreen';
import { StatisticsScreen } from '../../screens/statistics/StatisticsScreen';
import type { TabRoutes } from '../../types/navigation';
import { TabBar } from './components/TabBar';

const Tabs = createBottomTabNavigator<TabRoutes>();

const renderTabBar = (props: BottomTabBarProps): ReactElement => (
  <TabBar {...props} />
);

export const TabNavigator: FC = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
    <Tabs.Screen name="Domains" component={DomainListScreen} />
    <Tabs.Screen name="Statistics" component={StatisticsScreen} />
    <Tabs.Screen name="Settings" component={SettingsScreen} />
  </Tabs.Navigator>
);
