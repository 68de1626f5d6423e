import { buildEvent, getInstantAfter } from '../schedule/builders';

const PHOTO_URL = 'https://unfurl.test/photos/photo';
const POINT = { lat: 52.52, lng: 13.405 };
const PAST_INSTANT = getInstantAfter(-2);

const teacherDetails = {
  bio: 'Slow, strong flows.',
  styles: ['vinyasa', 'yin'],
  primaryCity: 'Berlin',
  primaryLat: POINT.lat,
  primaryLng: POINT.lng,
  followerCount: 0,
};

const teacher = { id: 'teacher', displayName: 'Mira Shah', photoUrl: PHOTO_URL };
const student = { id: 'student', displayName: 'Sam Student', photoUrl: null };

/** A teacher, so that every route exists. */
export const user = {
  id: 'user',
  email: 'maya@example.com',
  displayName: 'Maya Lind',
  photoUrl: null,
  homeName: 'Berlin',
  homeLat: POINT.lat,
  homeLng: POINT.lng,
  styles: ['yin'],
  isTeacher: true,
  teacher: { ...teacherDetails, userId: 'user', payoutStatus: 'active' },
};

const booking = { id: 'booking', eventId: 'booked', amountMinor: 2400, currency: 'EUR' };
const refund = { id: 'refund', status: 'failed', amountMinor: 2400, currency: 'EUR' };

function buildFullEvent(fields) {
  return buildEvent({
    teacher,
    seriesId: null,
    type: 'class',
    styles: ['vinyasa'],
    timezone: 'UTC',
    locality: 'Berlin',
    address: 'Torstraße 1, Berlin',
    addressPrivate: false,
    ...POINT,
    onlineUrl: null,
    capacity: 5,
    bookedCount: 0,
    priceMinor: 2400,
    currency: 'EUR',
    description: 'An unhurried hour.',
    imageUrl: null,
    cancellationNote: null,
    publishedAt: PAST_INSTANT,
    booking: null,
    ...fields,
  });
}

const openEvent = buildFullEvent({ id: 'open', title: 'Sunrise flow', seriesId: 'series' });
const bookedEvent = buildFullEvent({ id: 'booked', title: 'Candlelit yin', booking });
const ownEvent = buildFullEvent({ id: 'own', title: 'Rooftop hatha', teacherId: user.id });

const message = {
  id: 'message',
  authorId: teacher.id,
  author: teacher,
  audience: 'event',
  eventId: bookedEvent.id,
  eventTitle: bookedEvent.title,
  text: 'Bring a blanket.',
  imageUrl: PHOTO_URL,
  createdAt: PAST_INSTANT,
};

function buildPage(...items) {
  return { items, nextCursor: null };
}

export const responses = {
  'GET /me': user,
  'PUT /devices': null,
  'GET /feed': buildPage({ kind: 'event', event: openEvent }, { kind: 'message', message }),
  'GET /events': buildPage(openEvent, bookedEvent),
  'GET /event-count': { count: 2, capped: false },
  'GET /events/open': openEvent,
  'GET /events/open/overlaps': buildPage(bookedEvent),
  'GET /events/booked': bookedEvent,
  'GET /events/own': ownEvent,
  'GET /events/own/stats': {
    eventCount: 1,
    lastStartLocal: ownEvent.startLocal,
    attendeeCount: 1,
    paidBookingCount: 1,
    checkedInCount: 0,
  },
  'GET /events/own/registrations': buildPage({
    ...bookedEvent.myBooking,
    student,
    checkedIn: false,
  }),
  'GET /bookings/hold': {
    ...bookedEvent.myBooking,
    id: 'hold',
    status: 'pending_payment',
    paymentUrl: 'https://pay.test/hold',
  },
  'GET /teachers/teacher': { ...teacher, ...teacherDetails, following: true },
  'GET /teacher-suggestions': buildPage({
    teacher: { ...teacher, ...teacherDetails, following: false },
    nearby: true,
    matchedStyles: ['yin'],
  }),
  'GET /follows': buildPage({ ...teacher, ...teacherDetails, following: true }),
  'GET /schedule': buildPage({ event: bookedEvent }, { event: ownEvent }),
  'GET /messages': buildPage(message),
  'GET /messages/message': message,
  'GET /messages/audience': { recipientCount: 3 },
  'GET /studio': {
    nextEvent: ownEvent,
    followerCount: 1,
    messageCount: 0,
    upcomingEventCount: 1,
    upcomingBookingCount: 0,
  },
  'GET /studio/events': buildPage(ownEvent),
  'GET /studio/followers': buildPage({ ...student, followedAt: PAST_INSTANT, isTeacher: false }),
  'GET /studio/venues': buildPage(ownEvent),
  'GET /studio/venue-defaults': { timezone: 'UTC', currency: 'EUR' },
  'GET /studio/time-zones': buildPage({ timezone: 'UTC', zoneLabel: 'UTC', offsetMinutes: 0 }),
  'GET /me/teacher': teacherDetails,
  'GET /me/calendar': { url: 'https://unfurl.test/calendar.ics' },
  'GET /me/payouts': { status: 'active', needsDetails: false, country: 'DE', countries: [] },
  'GET /me/refunds': buildPage({ ...refund, eventTitle: ownEvent.title, student }),
  'GET /me/takings': buildPage({
    month: '2027-02',
    currency: 'EUR',
    paymentCount: 2,
    paidMinor: 4800,
    returnedMinor: 0,
  }),
  'GET /me/notifications': {
    newEvents: true,
    followerMessages: false,
    attendeeMessages: true,
    bookingConfirmations: true,
  },
  'GET /me/deletion-blockers': { blockers: [] },
  'GET /blocks': buildPage(student),
};
