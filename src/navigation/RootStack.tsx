import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { AboutScreen } from '../screens/account/AboutScreen';
import { AccountDeletionScreen } from '../screens/account/AccountDeletionScreen';
import { BlockedUsersScreen } from '../screens/account/BlockedUsersScreen';
import { EditAccountScreen } from '../screens/account/EditAccountScreen';
import { HelpScreen } from '../screens/account/HelpScreen';
import { NotificationSettingsScreen } from '../screens/account/NotificationSettingsScreen';
import { ReportScreen } from '../screens/account/ReportScreen';
import { TeacherSetupScreen } from '../screens/account/TeacherSetupScreen';
import { CheckoutScreen } from '../screens/checkout/CheckoutScreen';
import { PayScreen } from '../screens/checkout/PayScreen';
import { ReservedScreen } from '../screens/checkout/ReservedScreen';
import { FollowingScreen } from '../screens/discover/FollowingScreen';
import { TeacherScreen } from '../screens/discover/TeacherScreen';
import { EventPreviewScreen } from '../screens/event/EventPreviewScreen';
import { EventScreen } from '../screens/event/EventScreen';
import { ComposerScreen } from '../screens/feed/ComposerScreen';
import { MessageScreen } from '../screens/feed/MessageScreen';
import { SentMessagesScreen } from '../screens/feed/SentMessagesScreen';
import { PayoutOnboardingScreen } from '../screens/payouts/PayoutOnboardingScreen';
import { PayoutsScreen } from '../screens/payouts/PayoutsScreen';
import { ScheduleSettingsScreen } from '../screens/schedule/ScheduleSettingsScreen';
import { EventEditorScreen } from '../screens/studio/EventEditorScreen';
import { FollowersScreen } from '../screens/studio/FollowersScreen';
import { ManageEventScreen } from '../screens/studio/ManageEventScreen';
import { RegistrationsScreen } from '../screens/studio/RegistrationsScreen';
import { OnboardingScreen } from '../screens/welcome/OnboardingScreen';
import { WelcomeScreen } from '../screens/welcome/WelcomeScreen';
import type { StackRoutes } from '../types/routes';
import { MainTabs } from './MainTabs';

const Stack = createNativeStackNavigator<StackRoutes>();

const SCREENS_BY_FLOW = {
  signIn: <Stack.Screen name="Welcome" component={WelcomeScreen} options={{ animation: 'fade' }} />,
  onboarding: <Stack.Screen name="Onboarding" component={OnboardingScreen} />,
  main: (
    <>
      <Stack.Screen name="Tabs" component={MainTabs} />
      <Stack.Screen name="Message" component={MessageScreen} />
      <Stack.Screen name="Composer" component={ComposerScreen} />
      <Stack.Screen name="SentMessages" component={SentMessagesScreen} />
      <Stack.Screen name="Teacher" component={TeacherScreen} />
      <Stack.Screen name="Following" component={FollowingScreen} />
      <Stack.Screen name="Event" component={EventScreen} />
      <Stack.Screen name="Checkout" component={CheckoutScreen} />
      <Stack.Screen name="Pay" component={PayScreen} />
      <Stack.Screen name="Reserved" component={ReservedScreen} />
      <Stack.Screen name="ScheduleSettings" component={ScheduleSettingsScreen} />
      <Stack.Screen name="EventEditor" component={EventEditorScreen} />
      <Stack.Screen name="ManageEvent" component={ManageEventScreen} />
      <Stack.Screen name="EventPreview" component={EventPreviewScreen} />
      <Stack.Screen name="Registrations" component={RegistrationsScreen} />
      <Stack.Screen name="Followers" component={FollowersScreen} />
      <Stack.Screen name="Payouts" component={PayoutsScreen} />
      <Stack.Screen name="PayoutOnboarding" component={PayoutOnboardingScreen} />
      <Stack.Screen name="EditAccount" component={EditAccountScreen} />
      <Stack.Screen name="TeacherSetup" component={TeacherSetupScreen} />
      <Stack.Screen name="NotificationSettings" component={NotificationSettingsScreen} />
      <Stack.Screen name="BlockedUsers" component={BlockedUsersScreen} />
      <Stack.Screen name="Report" component={ReportScreen} />
      <Stack.Screen name="Help" component={HelpScreen} />
      <Stack.Screen name="About" component={AboutScreen} />
      <Stack.Screen name="AccountDeletion" component={AccountDeletionScreen} />
    </>
  ),
};

export type NavigationFlow = keyof typeof SCREENS_BY_FLOW;

export function RootStack({ flow }: { flow: NavigationFlow }): ReactElement {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {SCREENS_BY_FLOW[flow]}
    </Stack.Navigator>
  );
}
