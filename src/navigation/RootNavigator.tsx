import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { useTextLanguage } from '../contexts/TextLanguageContext';
import { useTheme } from '../contexts/ThemeContext';
import { AboutScreen } from '../screens/AboutScreen';
import { BackupScreen } from '../screens/BackupScreen';
import { EditorScreen } from '../screens/EditorScreen';
import { ExportScreen } from '../screens/ExportScreen';
import { HighlightsScreen } from '../screens/HighlightsScreen';
import { ImportScreen } from '../screens/ImportScreen';
import { InterfaceLanguageScreen } from '../screens/InterfaceLanguageScreen';
import { LicencesScreen } from '../screens/LicencesScreen';
import { MonthScreen } from '../screens/MonthScreen';
import { OptionalFeaturesScreen } from '../screens/OptionalFeaturesScreen';
import { ReaderScreen } from '../screens/ReaderScreen';
import { RecentlyDeletedScreen } from '../screens/RecentlyDeletedScreen';
import { RecoveryCodeScreen } from '../screens/RecoveryCodeScreen';
import { RemindersScreen } from '../screens/RemindersScreen';
import { RestoreScreen } from '../screens/RestoreScreen';
import { SearchScreen } from '../screens/SearchScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { StartingStepScreen } from '../screens/StartingStepScreen';
import { TagsScreen } from '../screens/TagsScreen';
import { TimerScreen } from '../screens/TimerScreen';
import { TrailOverviewScreen } from '../screens/TrailOverviewScreen';
import { WelcomeScreen } from '../screens/WelcomeScreen';
import { WidgetsScreen } from '../screens/WidgetsScreen';
import type { RootStackParamList } from '../types/navigation';

import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootStackParamList>();

interface RootNavigatorProps {
  isOnboarded: boolean;
}

export function RootNavigator({ isOnboarded }: RootNavigatorProps): ReactNode {
  const { colors, isDark } = useTheme();
  const { direction } = useTextLanguage();
  const baseTheme = isDark ? DarkTheme : DefaultTheme;

  return (
    <NavigationContainer
      direction={direction}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarded ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="Timer" component={TimerScreen} options={{ animation: 'fade' }} />
            <Stack.Screen name="Reader" component={ReaderScreen} />
            <Stack.Screen name="Editor" component={EditorScreen} />
            <Stack.Screen name="Search" component={SearchScreen} />
            <Stack.Screen name="Tags" component={TagsScreen} />
            <Stack.Screen name="Highlights" component={HighlightsScreen} />
            <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
            <Stack.Screen name="TrailOverview" component={TrailOverviewScreen} />
            <Stack.Screen name="Month" component={MonthScreen} />
            <Stack.Screen name="Settings" component={SettingsScreen} />
            <Stack.Screen name="InterfaceLanguage" component={InterfaceLanguageScreen} />
            <Stack.Screen name="Reminders" component={RemindersScreen} />
            <Stack.Screen name="Widgets" component={WidgetsScreen} />
            <Stack.Screen name="RecoveryCode" component={RecoveryCodeScreen} />
            <Stack.Screen name="Backup" component={BackupScreen} />
            <Stack.Screen name="Export" component={ExportScreen} />
            <Stack.Screen name="Import" component={ImportScreen} />
            <Stack.Screen name="About" component={AboutScreen} />
            <Stack.Screen name="Licences" component={LicencesScreen} />
          </>
        ) : (
          <>
            <Stack.Screen name="Welcome" component={WelcomeScreen} />
            <Stack.Screen name="StartingStep" component={StartingStepScreen} />
            <Stack.Screen name="OptionalFeatures" component={OptionalFeaturesScreen} />
            <Stack.Screen name="Restore" component={RestoreScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
