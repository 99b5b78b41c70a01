import {
  createNavigationContainerRef,
  StackActions,
  type NavigatorScreenParams,
} from '@react-navigation/native';
import { refOf, type RecordRef } from '../gifts/records';
import type { Direction, Occasion } from '../gifts/schemas';
import type { RootRoutes, TabRoutes } from '../types/routes';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

function toTab(params: NavigatorScreenParams<TabRoutes>): void {
  navigationRef.dispatch(StackActions.popTo('Tabs', params));
}

/** Where screens, sheets and notifications can lead. */
export const go = {
  back: (): void => navigationRef.goBack(),
  home: (): void => toTab({ screen: 'Home', params: { screen: 'Overview', pop: true } }),
  ledger: ({ category, year }: Occasion): void =>
    toTab({
      screen: 'Home',
      params: { screen: 'Ledger', params: { category, year }, pop: true, initial: false },
    }),
  returns: (): void => toTab({ screen: 'Returns' }),
  settings: (): void => toTab({ screen: 'Settings', params: { screen: 'Menu', pop: true } }),
  yourData: (): void =>
    toTab({ screen: 'Settings', params: { screen: 'YourData', initial: false } }),
  entry: (params: RootRoutes['Entry']): void => navigationRef.navigate('Entry', params),
  nameList: (): void => navigationRef.navigate('NameList'),
  record: (ref: RecordRef): void => navigationRef.navigate('Record', { ref: refOf(ref) }),
  newRecord: ({ category, year }: Occasion, direction: Direction): void =>
    navigationRef.navigate('Record', { occasion: { category, year }, direction }),
  books: (): void => navigationRef.navigate('Books'),
  contact: (): void => navigationRef.navigate('Contact'),
};
