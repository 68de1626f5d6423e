import type { ReactElement } from 'react';
import { Icon, ListRow } from '../../../components/common';
import { useOpenUrl } from '../../../components/links/useOpenUrl';
import type { IconName } from '../../../theme';

interface LinkRowProps {
  icon: IconName;
  label: string;
  description?: string;
  url: string;
}

/** A row that opens `url` outside the app. */
export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactElement {
  const openUrl = useOpenUrl();
  return (
    <ListRow
      {...rowProps}
      trailing={<Icon name="open-in-new" color="outline" />}
      onPress={() => openUrl(url)}
    />
  );
}
