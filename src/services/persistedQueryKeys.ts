/** The root keys that the offline cache persists, in descending order of priority. */
export const persistedQueryKeys = {
  me: ['me'],
  config: ['config'],
  schedule: ['schedule'],
  feed: ['feed'],
} as const;

/** The lists that stay mounted from launch. The socket keeps them current for later observers. */
export const launchQueryKeys = [
  persistedQueryKeys.feed,
  [...persistedQueryKeys.schedule, 'upcoming'],
];
