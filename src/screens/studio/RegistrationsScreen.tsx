import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function RegistrationsScreen(): ReactElement {
  return <Page header={<TopBar title="Registrations" />}>{null}</Page>;
}
