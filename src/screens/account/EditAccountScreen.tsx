import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function EditAccountScreen(): ReactElement {
  return <Page header={<TopBar title="Edit profile" />}>{null}</Page>;
}
