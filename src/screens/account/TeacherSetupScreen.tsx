import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function TeacherSetupScreen(): ReactElement {
  return <Page header={<TopBar title="Teacher profile" />}>{null}</Page>;
}
