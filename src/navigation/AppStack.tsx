import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { navigationRef } from '../hooks/go';
import { BooksScreen } from '../screens/books/BooksScreen';
import { EntryScreen } from '../screens/entry/EntryScreen';
import { NameListScreen } from '../screens/entry/NameListScreen';
import { RecordScreen } from '../screens/record/RecordScreen';
import { ContactScreen } from '../screens/settings/ContactScreen';
import type { RootRoutes } from '../types/routes';
import { OWN_HEADERS, Tabs } from './Tabs';
import { useReminderTaps } from './useReminderTaps';

const Stack = createNativeStackNavigator<RootRoutes>();
const NO_TITLES = { enabled: false };

export function AppStack(): ReactElement {
  const listenForTaps = useReminderTaps();
  return (
    <NavigationContainer ref={navigationRef} documentTitle={NO_TITLES} onReady={listenForTaps}>
      <Stack.Navigator screenOptions={OWN_HEADERS}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Entry" component={EntryScreen} />
        <Stack.Screen name="NameList" component={NameListScreen} />
        <Stack.Screen name="Record" component={RecordScreen} />
        <Stack.Screen name="Books" component={BooksScreen} />
        <Stack.Screen name="Contact" component={ContactScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
