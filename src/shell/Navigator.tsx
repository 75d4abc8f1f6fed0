import {
  DefaultTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { DisplayNameScreen } from '../features/account/screens/DisplayNameScreen';
import { LicencesScreen } from '../features/account/screens/LicencesScreen';
import { PasswordScreen } from '../features/account/screens/PasswordScreen';
import { PrivacyScreen } from '../features/account/screens/PrivacyScreen';
import { ProfileScreen } from '../features/account/screens/ProfileScreen';
import { SignInScreen } from '../features/account/screens/SignInScreen';
import { AssistantScreen } from '../features/assistant/screens/AssistantScreen';
import { BorderDetailScreen } from '../features/borders/screens/BorderDetailScreen';
import { CameraScreen } from '../features/borders/screens/CameraScreen';
import { CostsScreen } from '../features/costs/screens/CostsScreen';
import { PaywallScreen } from '../features/premium/screens/PaywallScreen';
import { BlockedDriversScreen } from '../features/community/screens/BlockedDriversScreen';
import { ChannelScreen } from '../features/community/screens/ChannelScreen';
import { NewTipScreen } from '../features/community/screens/NewTipScreen';
import { FlagScreen } from '../features/moderation/screens/FlagScreen';
import { ModerationQueueScreen } from '../features/moderation/screens/ModerationQueueScreen';
import { PromoteReportScreen } from '../features/moderation/screens/PromoteReportScreen';
import { PlanScreen } from '../features/trips/screens/PlanScreen';
import { SavedRoutesScreen } from '../features/routes/screens/SavedRoutesScreen';
import { NavigationScreen } from '../features/navigation/screens/NavigationScreen';
import { useAppTheme, type AppTheme } from '../shared/constants/theme';
import type { StackRoutes } from '../shared/types/navigation';
import { activeDrive } from '../store/drive';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** A drive that was under way opens again at launch, without a question. */
const RESUMING = { routes: [{ name: 'Tabs' }, { name: 'Navigation' }] };

function navigationTheme({ dark, colors }: AppTheme): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

export function Navigator() {
  return (
    <NavigationContainer
      theme={navigationTheme(useAppTheme())}
      initialState={activeDrive() ? RESUMING : undefined}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Assistant" component={AssistantScreen} />
        <Stack.Screen name="Profile" component={ProfileScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
        <Stack.Screen name="BorderDetail" component={BorderDetailScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Costs" component={CostsScreen} />
        <Stack.Screen name="Plan" component={PlanScreen} />
        <Stack.Screen name="SavedRoutes" component={SavedRoutesScreen} />
        <Stack.Screen name="Navigation" component={NavigationScreen} />
        <Stack.Screen name="Channel" component={ChannelScreen} />
        <Stack.Screen name="BlockedDrivers" component={BlockedDriversScreen} />
        <Stack.Screen
          name="ModerationQueue"
          component={ModerationQueueScreen}
        />

        {/* On iOS, any other kind of modal would cover dialogs and the toast. */}
        <Stack.Group
          screenOptions={{
            presentation: 'containedModal',
            animation: 'slide_from_bottom',
          }}
        >
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="DisplayName" component={DisplayNameScreen} />
          <Stack.Screen name="Password" component={PasswordScreen} />
          <Stack.Screen name="Paywall" component={PaywallScreen} />
          <Stack.Screen name="NewTip" component={NewTipScreen} />
          <Stack.Screen name="Flag" component={FlagScreen} />
          <Stack.Screen name="PromoteReport" component={PromoteReportScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
