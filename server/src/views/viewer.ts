import type { Clock } from '../ports/clock.ts';

/** Who is reading, and when. Together they decide what a JSON view contains. */
export interface Viewer {
  userId: string;
  now: Date;
}

export function createViewer({ clock }: { clock: Clock }, userId: string): Viewer {
  return { userId, now: clock.now() };
}
