import type { RouteScenario } from './routeScenario.ts';

export interface RouteCase {
  /** The expected status without a session, for an unrelated teacher, and for the owner. */
  statuses: [nobody: number, stranger: number, owner: number];
  /** Defaults to the teacher. */
  owner?: 'student';
  /** The resource whose id replaces the path parameter. */
  resource?: 'teacher' | 'event' | 'paidEvent' | 'draft' | 'booking' | 'message' | 'refund';
  /** Replaces the whole URL. */
  url?: 'photoUrl';
  /** A valid query for GET, or a valid body otherwise. */
  input?: object | ((scenario: RouteScenario) => object);
  schemas?: { fields: object }[];
}

export function buildRequest(endpoint: string, routeCase: RouteCase, scenario: RouteScenario) {
  const [method, pattern] = endpoint.split(' ');
  const { resource, url, input = {} } = routeCase;
  return {
    method,
    pattern,
    path: url
      ? scenario[url]
      : pattern.replace(/:\w+/, resource ? scenario[resource].id : 'unknown'),
    input: typeof input === 'function' ? input(scenario) : input,
    owner: scenario[routeCase.owner ?? 'teacher'],
  };
}
