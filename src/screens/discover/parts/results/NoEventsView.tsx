import type { ReactElement } from 'react';
import { EmptyView } from '../../../../components/common';
import type { SearchPartProps } from '../discoverView';
import { useWideningPrompt } from '../useWideningPrompt';

interface NoEventsViewProps extends SearchPartProps {
  /** Replaces the title about filters. */
  title?: string;
}

export function NoEventsView({ title, ...searchProps }: NoEventsViewProps): ReactElement {
  const prompt = useWideningPrompt(searchProps);
  return <EmptyView icon="calendar-search" {...prompt} title={title ?? prompt.title} />;
}
