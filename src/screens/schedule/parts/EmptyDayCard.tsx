import type { ReactElement } from 'react';
import { Button, Card, FactRow, Row } from '../../../components/common';
import { useFindClassAction } from './useFindClassAction';

export function EmptyDayCard(): ReactElement {
  const findClassAction = useFindClassAction();
  return (
    <Card variant="outlined" padding="md">
      <Row justify="space-between">
        <FactRow icon="calendar-blank-outline" text="Nothing booked" />
        <Button {...findClassAction} variant="text" compact />
      </Row>
    </Card>
  );
}
