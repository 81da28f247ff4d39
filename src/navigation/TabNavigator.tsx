import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';

import { JournalScreen } from '../screens/JournalScreen';
import { TodayScreen } from '../screens/TodayScreen';
import { TrailScreen } from '../screens/TrailScreen';
import { YearScreen } from '../screens/YearScreen';
import { useAppDispatch } from '../store/hooks';
import { tabsFocusChanged } from '../store/slices/device';
import type { TabParamList } from '../types/navigation';

import { TabBar } from './TabBar';
import { useExternalNavigation } from './useExternalNavigation';

const Tabs = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactNode {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();

  useExternalNavigation();
  useEffect(() => void dispatch(tabsFocusChanged(isFocused)), [dispatch, isFocused]);

  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Journal" component={JournalScreen} />
      <Tabs.Screen name="Trail" component={TrailScreen} />
      <Tabs.Screen name="Year" component={YearScreen} />
    </Tabs.Navigator>
  );
}
