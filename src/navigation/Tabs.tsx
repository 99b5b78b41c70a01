import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { TabBar } from '../components/TabBar';
import { HomeScreen } from '../screens/home/HomeScreen';
import { LedgerScreen } from '../screens/ledger/LedgerScreen';
import { PeopleScreen } from '../screens/people/PeopleScreen';
import { ReturnsScreen } from '../screens/returns/ReturnsScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { YourDataScreen } from '../screens/settings/YourDataScreen';
import type { HomeRoutes, SettingsRoutes, TabRoutes } from '../types/routes';

export const OWN_HEADERS = { headerShown: false } as const;

const Tab = createBottomTabNavigator<TabRoutes>();
const Home = createNativeStackNavigator<HomeRoutes>();
const Settings = createNativeStackNavigator<SettingsRoutes>();

function HomeTab(): ReactElement {
  return (
    <Home.Navigator screenOptions={OWN_HEADERS}>
      <Home.Screen name="Overview" component={HomeScreen} />
      <Home.Screen name="Ledger" component={LedgerScreen} />
    </Home.Navigator>
  );
}

function SettingsTab(): ReactElement {
  return (
    <Settings.Navigator screenOptions={OWN_HEADERS}>
      <Settings.Screen name="Menu" component={SettingsScreen} />
      <Settings.Screen name="YourData" component={YourDataScreen} />
    </Settings.Navigator>
  );
}

const renderTabBar = (props: BottomTabBarProps): ReactElement => <TabBar {...props} />;

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator screenOptions={OWN_HEADERS} tabBar={renderTabBar}>
      <Tab.Screen name="Home" component={HomeTab} />
      <Tab.Screen name="Returns" component={ReturnsScreen} />
      <Tab.Screen name="People" component={PeopleScreen} />
      <Tab.Screen name="Settings" component={SettingsTab} />
    </Tab.Navigator>
  );
}
