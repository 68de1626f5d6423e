import type { QueryClient } from '@tanstack/react-query';
import type { Message, Teacher, YogaEvent } from '@unfurl/contract';

interface Entities {
  event: YogaEvent;
  teacher: Teacher;
  message: Message;
}

export type EntityKind = keyof Entities;
export type Entity<Kind extends EntityKind> = Entities[Kind];

/** A property that distinguishes the full entity from a summary with the same id. */
const DISCRIMINATORS: { [Kind in EntityKind]: keyof Entity<Kind> } = {
  event: 'myBooking',
  teacher: 'following',
  message: 'audience',
};

interface CachedCopy<Kind extends EntityKind> {
  entity: Entity<Kind>;
  updatedAt: number;
}

type Predicate<Match> = (node: object) => node is Match & object;

function createPredicate<Kind extends EntityKind>(kind: Kind, id: string): Predicate<Entity<Kind>> {
  return (node): node is Entity<Kind> =>
    'id' in node && node.id === id && DISCRIMINATORS[kind] in node;
}

function findNode<Match>(node: unknown, isMatch: Predicate<Match>): Match | undefined {
  if (typeof node !== 'object' || node === null) return undefined;
  if (isMatch(node)) return node;
  for (const child of Object.values(node)) {
    const match = findNode(child, isMatch);
    if (match) return match;
  }
  return undefined;
}

/** Subtrees without a match keep their identity, so their rows do not render again. */
function updateNodes<Match>(
  node: unknown,
  isMatch: Predicate<Match>,
  update: (match: Match) => Match,
): unknown {
  if (typeof node !== 'object' || node === null) return node;
  if (isMatch(node)) return update(node);
  const children: unknown[] = Object.values(node);
  const updatedChildren = children.map(child => updateNodes(child, isMatch, update));
  if (updatedChildren.every((child, index) => child === children[index])) return node;
  if (Array.isArray(node)) return updatedChildren;
  return Object.fromEntries(Object.keys(node).map((key, index) => [key, updatedChildren[index]]));
}

/** Returns each cached query's copy of an entity, at any depth, the most recently fetched first. */
export function listCachedCopies<Kind extends EntityKind>(
  queryClient: QueryClient,
  kind: Kind,
  id: string,
): CachedCopy<Kind>[] {
  const isMatch = createPredicate(kind, id);
  return queryClient
    .getQueryCache()
    .getAll()
    .flatMap(({ state }) => {
      const entity = findNode(state.data, isMatch);
      return entity ? [{ entity, updatedAt: state.dataUpdatedAt }] : [];
    })
    .sort((first, second) => second.updatedAt - first.updatedAt);
}

/** Returns the most recently fetched copy of an entity. */
export function findCachedEntity<Kind extends EntityKind>(
  queryClient: QueryClient,
  kind: Kind,
  id: string,
): CachedCopy<Kind> | undefined {
  return listCachedCopies(queryClient, kind, id)[0];
}

/** Applies `update` to every cached copy of an entity, in lists and in detail queries. */
export function updateCachedEntity<Kind extends EntityKind>(
  queryClient: QueryClient,
  kind: Kind,
  id: string,
  update: (entity: Entity<Kind>) => Entity<Kind>,
): void {
  const isMatch = createPredicate(kind, id);
  for (const query of queryClient.getQueryCache().getAll()) {
    const data = updateNodes(query.state.data, isMatch, update);
    // `setQueryData` would mark the whole list as fresh and undo a pending invalidation.
    if (data !== query.state.data) query.setState({ data });
  }
}

/** Merges `entity` into every cached copy. A list's own fields, such as `distanceKm`, are kept. */
export function replaceCachedEntity<Kind extends EntityKind>(
  queryClient: QueryClient,
  kind: Kind,
  entity: Entity<Kind>,
): void {
  updateCachedEntity(queryClient, kind, entity.id, cached => ({ ...cached, ...entity }));
}
