import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { Icon, TabBar } from '../components/ui';
import { HomeScreen } from '../features/home/HomeScreen';
import { LessonsScreen } from '../features/lessons/LessonsScreen';
import { ProgramScreen } from '../features/program/ProgramScreen';
import { ProgressScreen } from '../features/progress/ProgressScreen';
import type { TabParamList } from './routes';

const Tab = createBottomTabNavigator<TabParamList>();

const ROUTE_ICONS = {
  Home: 'home',
  Program: 'calendar',
  Progress: 'stats-chart',
  Lessons: 'book',
} as const;

export function TabNavigator() {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarIcon: ({ focused }) => (
          <Icon name={focused ? ROUTE_ICONS[route.name] : `${ROUTE_ICONS[route.name]}-outline`} />
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Program" component={ProgramScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
      <Tab.Screen name="Lessons" component={LessonsScreen} />
    </Tab.Navigator>
  );
}
