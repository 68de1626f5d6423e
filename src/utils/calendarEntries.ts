import type { YogaEvent } from '@unfurl/contract';
import type { CalendarEntry, Device } from '../types/device';
import { formatTeacherName } from './names';
import { joinParts } from './text';

export function toCalendarEntry(event: YogaEvent): CalendarEntry {
  const teacherLine = `With ${formatTeacherName(event.teacher)}`;
  // Android's event form has no URL field, so the notes repeat the link.
  const joinLine = event.onlineUrl && `Join: ${event.onlineUrl}`;
  return {
    title: event.title,
    startAt: new Date(event.startAt),
    endAt: new Date(event.endAt),
    timezone: event.timezone,
    location: joinParts([event.venueName, event.address ?? event.locality], ', ') || null,
    url: event.onlineUrl,
    notes: joinParts([teacherLine, joinLine, event.description], '\n\n'),
  };
}

/** Android has no handler for `webcal:`, so there the subscription is added on Google's website. */
export function buildSubscribeUrl(calendarUrl: string, platform: Device['platform']): string {
  const webcalUrl = calendarUrl.replace(/^https?:/, 'webcal:');
  return platform === 'ios'
    ? webcalUrl
    : `https://calendar.google.com/calendar/render?cid=${encodeURIComponent(webcalUrl)}`;
}
