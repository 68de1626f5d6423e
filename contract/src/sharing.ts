export type ShareableCollection = 'events' | 'teachers';

/** The path of the public page that offers to open the event or teacher in the app. */
export function getSharePath(collection: ShareableCollection, id: string): string {
  return `/share/${collection}/${id}`;
}
