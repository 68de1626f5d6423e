import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReportTargetType, SchedulePeriod } from '@unfurl/contract';

export type TabRoutes = {
  Feed: undefined;
  Discover: undefined;
  /** It shows upcoming events by default. `date` scrolls the upcoming list to that day. */
  Schedule: { period: SchedulePeriod; date?: string } | undefined;
  Account: undefined;
  Studio: undefined;
};

export type StackRoutes = {
  Welcome: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  Teacher: { teacherId: string };
  Following: undefined;

  Event: { eventId: string };
  Checkout: { eventId: string };
  /** Shows the payment page of a live hold, then the payment's result. */
  Pay: { bookingId: string };
  Reserved: { eventId: string };
  /** The reminder lead time and the calendar subscription. */
  ScheduleSettings: undefined;

  Message: { messageId: string };
  Composer: { eventId?: string } | undefined;
  SentMessages: undefined;

  /** Edits `eventId`, copies `duplicateOfId`, or starts a new event. */
  EventEditor: { eventId?: string; duplicateOfId?: string } | undefined;
  ManageEvent: { eventId: string };
  EventPreview: { eventId: string };
  Registrations: { eventId: string };
  Followers: undefined;
  Payouts: undefined;
  PayoutOnboarding: { url: string };

  EditAccount: undefined;
  TeacherSetup: undefined;
  NotificationSettings: undefined;
  BlockedUsers: undefined;
  Report: { targetType: ReportTargetType; targetId: string };
  Help: undefined;
  About: undefined;
  AccountDeletion: undefined;
};

export type StackScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<
  StackRoutes,
  Name
>;
