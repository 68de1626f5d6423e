/** The root keys that the offline cache persists, in descending order of priority. */
export const persistedQueryKeys = {
  me: ['me'],
  config: ['config'],
  schedule: ['schedule'],
  feed: ['feed'],
} as const;
