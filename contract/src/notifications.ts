/** The screen that a tap on a notification opens. Notifee accepts only string values. */
export type NotificationTarget = { eventId: string } | { messageId: string };
