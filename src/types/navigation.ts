import type { NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Domains: undefined;
  Statistics: undefined;
  Settings: undefined;
};

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  DomainDetail: { domainId: string };
  /** Without `domainId`, the form adds a domain. */
  DomainForm: { domainId?: string };
  ScheduledReminders: undefined;
  SpreadsheetImport: undefined;
};

export type RootNavigation = NativeStackNavigationProp<RootRoutes>;

export type RootScreenProps<Route extends keyof RootRoutes> =
  NativeStackScreenProps<RootRoutes, Route>;
