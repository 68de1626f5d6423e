import type { ReactElement } from 'react';
import { Page, TopBar } from '../../components/common';

export function TeacherScreen(): ReactElement {
  return <Page header={<TopBar title="Teacher" />}>{null}</Page>;
}
