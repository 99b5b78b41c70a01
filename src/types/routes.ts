import type { NavigatorScreenParams } from '@react-navigation/native';
import type { EntryRequest } from '../gifts/entry/draft';
import type { RecordRef } from '../gifts/records';
import type { Direction, Occasion } from '../gifts/schemas';

export type HomeRoutes = {
  Overview: undefined;
  Ledger: Occasion;
};

export type SettingsRoutes = {
  Menu: undefined;
  YourData: undefined;
};

export type TabRoutes = {
  Home: NavigatorScreenParams<HomeRoutes> | undefined;
  Returns: undefined;
  People: undefined;
  Settings: NavigatorScreenParams<SettingsRoutes> | undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** `ask` shows an unfinished draft and asks whether `request` should replace it. */
  Entry: { request: EntryRequest; opening: 'fresh' | 'resumed' | 'ask' };
  NameList: undefined;
  Record: { ref: RecordRef } | { ref?: undefined; occasion: Occasion; direction: Direction };
  Books: undefined;
  Contact: undefined;
};
