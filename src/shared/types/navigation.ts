import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ChannelId } from '@kervan/domain/community/channel';
import type { TipPayload } from '@kervan/domain/community/tip';
import type { Target } from '@kervan/domain/moderation/target';
import type { Country } from '@kervan/domain/countries';
import type { Route } from '@kervan/domain/routes/route';

export type TabRoutes = {
  Borders: undefined;
  Trip: undefined;
  Map: undefined;
  Community: undefined;
};

export type StackRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Assistant: undefined;

  SignIn: undefined;
  Profile: undefined;
  DisplayName: undefined;
  Password: undefined;
  Paywall: undefined;
  Privacy: undefined;
  Licences: undefined;

  BorderDetail: { gateId: string };
  Camera: { gateId: string; cameraId: string };

  /** With a country, it opens at that country's prices. */
  Costs: { country?: Country } | undefined;

  SavedRoutes: undefined;

  /** An id that no plan has yet starts a new one. */
  Plan: { planId: string };

  /** Without a route, it shows the drive that is under way. */
  Navigation: { route?: Route } | undefined;

  Channel: { channelId: ChannelId };
  NewTip: undefined;
  BlockedDrivers: undefined;

  Flag: Target;
  ModerationQueue: undefined;
  PromoteReport: { reportId: string; tip: TipPayload };
};

export type ScreenProps<Name extends keyof StackRoutes> =
  NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackRoutes {}
  }
}
