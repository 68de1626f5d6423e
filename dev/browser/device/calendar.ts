import createCalendar from 'ical-generator';
import type { Calendar } from '../../../src/types/device';
import { downloadFile } from './downloadFile';

export const calendar: Calendar = {
  async addEntry({ title, startAt, endAt, location, url, notes }) {
    const event = { summary: title, start: startAt, end: endAt, location, url, description: notes };
    const content = createCalendar({ events: [event] }).toString();
    downloadFile({ fileName: 'event.ics', mimeType: 'text/calendar', content });
    return 'saved';
  },
};
