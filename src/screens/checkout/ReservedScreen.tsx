import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function ReservedScreen(): ReactElement {
  return <Page header={<TopBar title="Booked" />}>{null}</Page>;
}
