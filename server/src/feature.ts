import type { Route } from './http/route.ts';
import type { JobHandler } from './jobs/job.ts';

/** What one directory under `features/` adds to the server. */
export interface Feature {
  routes: Route[];
  jobs?: JobHandler[];
}
