import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function EventEditorScreen(): ReactElement {
  return <Page header={<TopBar title="New event" />}>{null}</Page>;
}
