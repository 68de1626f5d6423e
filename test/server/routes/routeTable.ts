import * as contract from '@unfurl/contract';
import { randomUUID } from 'node:crypto';
import { BERLIN, buildEventInput } from '../../support/factories.ts';
import type { RouteCase } from './routeCase.ts';

const PUBLIC: RouteCase = { statuses: [200, 200, 200] };
const SIGNED_IN: RouteCase = { statuses: [401, 200, 200] };
const SIGNED_IN_ACTION: RouteCase = { statuses: [401, 204, 204] };
const SIGNED_IN_LIST: RouteCase = { ...SIGNED_IN, schemas: [contract.pageQuerySchema] };
const OWNER_ONLY: RouteCase = { statuses: [401, 404, 200] };
const OWNER_ONLY_ACTION: RouteCase = { statuses: [401, 404, 204] };
/** Needs a code or a signature, which no session replaces. */
const NEEDS_CODE: RouteCase = { statuses: [422, 422, 422] };
const NEEDS_PROVIDER: RouteCase = { statuses: [400, 400, 400] };

const UNKNOWN_CODE = { challengeId: randomUUID(), code: '123456' };
const SEARCH = { ...BERLIN, q: 'slow', from: '2027-03-01', tz: 'Asia/Tokyo' };
const VIEWPORT = { north: 53, south: 52, east: 14, west: 13 };

const ACCOUNT_ROUTES: Record<string, RouteCase> = {
  'GET /health': PUBLIC,
  'GET /config': PUBLIC,
  'POST /auth/codes': {
    ...PUBLIC,
    input: { email: 'ana@example.com' },
    schemas: [contract.codeRequestSchema],
  },
  'POST /auth/session': {
    ...NEEDS_CODE,
    input: UNKNOWN_CODE,
    schemas: [contract.sessionRequestSchema],
  },
  'DELETE /auth/session': SIGNED_IN_ACTION,
  'POST /auth/social/attempts': { ...NEEDS_CODE, schemas: [contract.socialAttemptRequestSchema] },
  'GET /auth/social/:providerId/callback': NEEDS_PROVIDER,
  'POST /auth/social/:providerId/callback': NEEDS_PROVIDER,
  'POST /auth/social/session': { ...NEEDS_CODE, schemas: [contract.socialSessionRequestSchema] },
  'POST /auth/social/identities': {
    ...NEEDS_CODE,
    input: UNKNOWN_CODE,
    schemas: [contract.identityLinkRequestSchema],
  },
  'GET /me': SIGNED_IN,
  'PATCH /me': { ...SIGNED_IN, schemas: [contract.userPatchSchema] },
  'DELETE /me': { statuses: [401, 204, 409] },
  'GET /me/deletion-blockers': SIGNED_IN,
  'GET /me/teacher': SIGNED_IN,
  'PUT /me/teacher': {
    ...SIGNED_IN,
    input: { styles: ['yin'], primaryCity: 'Berlin', primaryLat: 52.5, primaryLng: 13.4 },
    schemas: [contract.teacherProfileSchema],
  },
  'DELETE /me/teacher': { statuses: [401, 200, 409] },
  'GET /me/notifications': SIGNED_IN,
  'PATCH /me/notifications': {
    ...SIGNED_IN,
    schemas: [contract.notificationPreferencesPatchSchema],
  },
  'PUT /devices': {
    ...SIGNED_IN_ACTION,
    input: { token: 'device', platform: 'ios' },
    schemas: [contract.deviceRegistrationSchema],
  },
  'POST /photos': { statuses: [401, 422, 422] },
  'GET /photos/:id': { ...PUBLIC, url: 'photoUrl', schemas: [contract.photoQuerySchema] },
  'POST /reports': {
    statuses: [401, 404, 204],
    owner: 'student',
    input: ({ message }) => ({ targetType: 'message', targetId: message.id, reason: 'spam' }),
    schemas: [contract.reportSchema],
  },
  'GET /blocks': SIGNED_IN_LIST,
  'POST /blocks': {
    ...SIGNED_IN_ACTION,
    owner: 'student',
    input: ({ teacher }) => ({ userId: teacher.id }),
    schemas: [contract.blockSchema],
  },
  'DELETE /blocks/:userId': { ...SIGNED_IN_ACTION, owner: 'student', resource: 'teacher' },
};

const DISCOVER_ROUTES: Record<string, RouteCase> = {
  'GET /events': { ...SIGNED_IN, input: SEARCH, schemas: [contract.eventSearchSchema] },
  'GET /event-count': { ...SIGNED_IN, input: SEARCH, schemas: [contract.eventFiltersSchema] },
  'GET /event-pins': { ...SIGNED_IN, input: VIEWPORT, schemas: [contract.eventPinsQuerySchema] },
  'GET /teachers': { ...SIGNED_IN, input: BERLIN, schemas: [contract.teacherSearchSchema] },
  'GET /teacher-suggestions': {
    ...SIGNED_IN,
    input: BERLIN,
    schemas: [contract.teacherSuggestionsQuerySchema],
  },
  'GET /teachers/:id': { ...SIGNED_IN, resource: 'teacher' },
  'GET /follows': SIGNED_IN_LIST,
  'POST /follows': {
    ...SIGNED_IN_ACTION,
    owner: 'student',
    input: ({ teacher }) => ({ teacherId: teacher.id }),
    schemas: [contract.followSchema],
  },
  'DELETE /follows/:teacherId': { ...SIGNED_IN_ACTION, owner: 'student', resource: 'teacher' },
  'GET /places': {
    ...SIGNED_IN,
    input: { ...BERLIN, q: 'Berlin' },
    schemas: [contract.placeQuerySchema],
  },
  'GET /places/nearest': {
    ...SIGNED_IN,
    input: BERLIN,
    schemas: [contract.pointQuerySchema],
  },
  'GET /share/events/:id': { ...PUBLIC, resource: 'paidEvent' },
  'GET /share/teachers/:id': { ...PUBLIC, resource: 'teacher' },
};

const STUDENT_ROUTES: Record<string, RouteCase> = {
  'GET /feed': { ...SIGNED_IN_LIST, owner: 'student' },
  'POST /events/:id/bookings': {
    statuses: [401, 201, 403],
    resource: 'paidEvent',
    schemas: [contract.reservationSchema],
  },
  'GET /events/:id/overlaps': { ...SIGNED_IN_LIST, ...OWNER_ONLY, resource: 'draft' },
  'GET /bookings/:id': { ...OWNER_ONLY, owner: 'student', resource: 'booking' },
  'DELETE /bookings/:id': { ...OWNER_ONLY, owner: 'student', resource: 'booking' },
  'POST /refunds/:id/waive': { ...OWNER_ONLY, owner: 'student', resource: 'refund' },
  'GET /schedule': { ...SIGNED_IN, schemas: [contract.scheduleQuerySchema] },
  'GET /schedule/summary': { ...SIGNED_IN, schemas: [contract.scheduleSummaryQuerySchema] },
  'GET /me/calendar': SIGNED_IN,
  'PUT /me/calendar': SIGNED_IN,
  'DELETE /me/calendar': SIGNED_IN,
  'GET /calendars/:id/:signature.ics': { statuses: [404, 404, 404], resource: 'teacher' },
  'POST /payments/webhook': NEEDS_PROVIDER,
  'GET /payments/return/:id': { ...PUBLIC, resource: 'paidEvent' },
  'GET /payments/back/:id': { ...PUBLIC, resource: 'paidEvent' },
};

const TEACHER_ROUTES: Record<string, RouteCase> = {
  'POST /events': {
    statuses: [401, 201, 201],
    input: ({ server }) => buildEventInput(server),
    schemas: [contract.eventInputSchema],
  },
  'GET /events/:id': { ...OWNER_ONLY, resource: 'draft' },
  'PATCH /events/:id': {
    ...OWNER_ONLY,
    resource: 'paidEvent',
    schemas: [contract.eventInputSchema, contract.seriesScopeSchema],
  },
  'POST /events/:id/publish': { ...OWNER_ONLY, resource: 'draft' },
  'POST /events/:id/cancel': {
    ...OWNER_ONLY,
    resource: 'event',
    schemas: [contract.eventCancellationSchema],
  },
  'GET /events/:id/stats': {
    ...OWNER_ONLY,
    resource: 'event',
    schemas: [contract.seriesScopeSchema],
  },
  'GET /events/:id/registrations': {
    ...OWNER_ONLY,
    resource: 'event',
    schemas: [contract.registrationsQuerySchema],
  },
  'GET /events/:id/registrations.csv': { ...OWNER_ONLY, resource: 'event' },
  'PUT /bookings/:id/check-in': {
    ...OWNER_ONLY_ACTION,
    resource: 'booking',
    input: { checkedIn: true },
    schemas: [contract.checkInSchema],
  },
  'GET /studio': SIGNED_IN,
  'GET /studio/events': {
    ...SIGNED_IN,
    input: { group: 'draft' },
    schemas: [contract.studioEventsQuerySchema],
  },
  'GET /studio/followers': SIGNED_IN_LIST,
  'GET /studio/venues': SIGNED_IN,
  'GET /studio/venue-defaults': {
    ...SIGNED_IN,
    input: BERLIN,
    schemas: [contract.pointQuerySchema],
  },
  'GET /studio/address-match': {
    ...SIGNED_IN,
    input: { q: 'Berlin' },
    schemas: [contract.addressMatchQuerySchema],
  },
  'GET /studio/time-zones': SIGNED_IN,
  'POST /messages': {
    statuses: [401, 422, 201],
    input: ({ event }) => ({ audience: 'event', eventId: event.id, text: 'Hello' }),
    schemas: [contract.messageInputSchema],
  },
  'GET /messages': {
    ...SIGNED_IN,
    input: ({ teacher }) => ({ authorId: teacher.id }),
    schemas: [contract.messageListQuerySchema],
  },
  'GET /messages/audience': {
    statuses: [401, 422, 200],
    input: ({ event }) => ({ eventId: event.id }),
    schemas: [contract.audienceQuerySchema],
  },
  'GET /messages/:id': { ...OWNER_ONLY, resource: 'message' },
  'DELETE /messages/:id': { ...OWNER_ONLY_ACTION, resource: 'message' },
  'GET /me/payouts': SIGNED_IN,
  'POST /me/payouts': { ...SIGNED_IN, schemas: [contract.payoutSetupSchema] },
  'GET /payouts/return': PUBLIC,
  'GET /me/takings': SIGNED_IN_LIST,
  'GET /me/refunds': SIGNED_IN_LIST,
  'POST /refunds/:id/retry': { ...OWNER_ONLY, resource: 'refund' },
  'POST /refunds/:id/repaid': { ...OWNER_ONLY, resource: 'refund' },
};

export const ROUTE_TABLE = {
  ...ACCOUNT_ROUTES,
  ...DISCOVER_ROUTES,
  ...STUDENT_ROUTES,
  ...TEACHER_ROUTES,
};
