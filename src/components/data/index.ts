export { getAvailableData } from './getAvailableData';
export { MutationDialog } from './MutationDialog';
export { OfflineBar } from './OfflineBar';
export { PagedListView } from './PagedListView';
export { QueryView } from './QueryView';
export { showErrorToast } from './showErrorToast';
export { useRefreshControl } from './useRefreshControl';
