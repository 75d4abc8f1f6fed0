import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { Route } from '@kervan/domain/routes/route';

export type TabRoutes = {
  Borders: undefined;
  Map: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  SignIn: undefined;
  Profile: undefined;
  DisplayName: undefined;
  Password: undefined;
  Paywall: undefined;
  Privacy: undefined;
  Licences: undefined;

  BorderDetail: { gateId: string };
  Camera: { gateId: string; cameraId: string };

  SavedRoutes: undefined;

  /** Without a route, it shows the drive that is under way. */
  Navigation: { route?: Route } | undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
