import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import type { FC } from 'react';
import { OverlayProvider } from '../../components/modals/OverlayProvider';
import { DomainDetailScreen } from '../../screens/domains/DomainDetailScreen';
import { DomainFormScreen } from '../../screens/domains/DomainFormScreen';
import { SpreadsheetImportScreen } from '../../screens/import/SpreadsheetImportScreen';
import { ScheduledRemindersScreen } from '../../screens/settings/ScheduledRemindersScreen';
import { useTheme } from '../../theme/themes';
import type { RootRoutes } from '../../types/navigation';
import { LifecycleEffects } from '../lifecycle/LifecycleEffects';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootRoutes>();

export const AppNavigator: FC = () => {
  const { colors, isDark } = useTheme();
  const [isReady, setIsReady] = useState(false);
  const navigationTheme = {
    ...DefaultTheme,
    dark: isDark,
    colors: { ...DefaultTheme.colors, background: colors.background },
  };

  return (
    <NavigationContainer
      theme={navigationTheme}
      onReady={() => setIsReady(true)}
    >
      <OverlayProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="DomainDetail" component={DomainDetailScreen} />
          <Stack.Screen name="DomainForm" component={DomainFormScreen} />
          <Stack.Screen
            name="ScheduledReminders"
            component={ScheduledRemindersScreen}
          />
          <Stack.Screen
            name="SpreadsheetImport"
            component={SpreadsheetImportScreen}
          />
        </Stack.Navigator>
        {isReady && <LifecycleEffects />}
      </OverlayProvider>
    </NavigationContainer>
  );
};
