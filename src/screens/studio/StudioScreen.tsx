import type { ReactElement } from 'react';
import { Page, TabHeader } from '../../components/common';

export function StudioScreen(): ReactElement {
  return <Page header={<TabHeader title="Studio" />}>{null}</Page>;
}
