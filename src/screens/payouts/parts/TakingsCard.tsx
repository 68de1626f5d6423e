import { formatMoney } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { Card, DetailRow, Divider, Stack, Text } from '../../../components/common';
import { useNow } from '../../../hooks/useNow';
import { formatCalendarDate, toCalendarDate } from '../../../utils/calendarDates';
import { formatCount } from '../../../utils/numbers';
import { computeNetMinor, findDefaultMonth, type TakingsSeries } from '../../../utils/takings';
import { TakingsChart } from './TakingsChart';

export function TakingsCard({ currency, months }: TakingsSeries): ReactElement | null {
  const currentMonth = toCalendarDate(useNow()).slice(0, 7);
  const [selectedMonth, setSelectedMonth] = useState(findDefaultMonth(months, currentMonth));
  const takings = months.find(({ month }) => month === selectedMonth);
  if (!takings) return null;

  return (
    <Card gap="lg">
      <Stack accessible gap="none">
        <Text variant="detailMedium" color="inkMuted">
          {formatCalendarDate(takings.month, 'MMMM yyyy')}
        </Text>
        <Text variant="display" color="brand">
          {formatMoney(computeNetMinor(takings), currency)}
        </Text>
      </Stack>
      <TakingsChart months={months} selectedMonth={takings.month} onSelect={setSelectedMonth} />
      <Divider />
      <Stack gap="sm">
        <DetailRow
          label={formatCount(takings.paymentCount, 'payment')}
          value={formatMoney(takings.paidMinor, currency)}
        />
        <DetailRow
          label="Refunded or disputed"
          value={formatMoney(takings.returnedMinor, currency)}
        />
      </Stack>
    </Card>
  );
}
