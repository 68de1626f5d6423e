import { getSharePath, type ShareableCollection } from '@unfurl/contract';
import { useDevice } from '../../hooks/useDevice';
import { useSettings } from '../../hooks/useSettings';
import { showErrorToast } from '../data';

export interface ShareTarget {
  collection: ShareableCollection;
  id: string;
  /** The event's title or the teacher's name. */
  title: string;
}

/** Returns a function that opens the system share sheet with the link to a public page. */
export function useShareLink(): (target: ShareTarget) => void {
  const { sharing } = useDevice();
  const { serverUrl } = useSettings();
  return ({ collection, id, title }) => {
    const url = serverUrl + getSharePath(collection, id);
    sharing.shareLink({ title, url }).catch(showErrorToast);
  };
}
