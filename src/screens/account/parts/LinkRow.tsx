import type { ReactElement } from 'react';
import { Icon, ListRow, showToast } from '../../../components/common';
import { useDevice } from '../../../hooks/useDevice';
import type { IconName } from '../../../theme';

interface LinkRowProps {
  icon: IconName;
  label: string;
  description?: string;
  url: string;
}

/** A row that opens `url` outside the app. */
export function LinkRow({ url, ...rowProps }: LinkRowProps): ReactElement {
  const { links } = useDevice();

  function openLink(): void {
    links
      .openUrl(url)
      .catch(() => showToast('No app on this phone can open that.', { tone: 'danger' }));
  }

  return (
    <ListRow
      {...rowProps}
      trailing={<Icon name="open-in-new" color="outline" />}
      onPress={openLink}
    />
  );
}
