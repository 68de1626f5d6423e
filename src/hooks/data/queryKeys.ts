import { persistedQueryKeys } from '../../services/persistedQueryKeys';

/** The root of every query key. Append parameters to it: `[...queryKeys.event, eventId]`. */
export const queryKeys = {
  ...persistedQueryKeys,
  events: ['events'],
  event: ['event'],
  teachers: ['teachers'],
  teacher: ['teacher'],
  follows: ['follows'],
  booking: ['booking'],
  messages: ['messages'],
  message: ['message'],
  studio: ['studio'],
  registrations: ['registrations'],
  payouts: ['payouts'],
  places: ['places'],
  blocks: ['blocks'],
  deletionBlockers: ['deletionBlockers'],
  savedTeacherProfile: ['savedTeacherProfile'],
  preferences: ['preferences'],
} as const;
