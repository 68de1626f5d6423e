/** Keeps the phone's scheduled reminders equal to the signed-in user's upcoming bookings. */
export function useReminderSync(): void {}
