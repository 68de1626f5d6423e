import * as yup from 'yup';
import { createBooleanField, createEnumField, createTextField } from './fields.ts';

/** The screen that a tap on a notification opens. Notifee accepts only string values. */
export type NotificationTarget = { eventId: string } | { messageId: string };

export interface Push {
  id: string;
  title: string;
  body: string;
  target: NotificationTarget;
}

/** The kinds of push that a user can mute. Cancellations, changes and refunds are always sent. */
export const notificationPreferencesPatchSchema = yup.object({
  newEvents: createBooleanField(),
  followerMessages: createBooleanField(),
  attendeeMessages: createBooleanField(),
  bookingConfirmations: createBooleanField(),
});

export type NotificationPreferencesPatch = yup.InferType<typeof notificationPreferencesPatchSchema>;
export type NotificationKind = keyof NotificationPreferencesPatch;
export type NotificationPreferences = Record<NotificationKind, boolean>;

export const deviceRegistrationSchema = yup.object({
  token: createTextField({ noun: 'a device token', min: 1, max: 512 }).required(
    'Enter a device token',
  ),
  platform: createEnumField(['ios', 'android'] as const).required('Choose a platform'),
  enabled: createBooleanField().default(true),
});

export type DeviceRegistration = yup.InferType<typeof deviceRegistrationSchema>;
