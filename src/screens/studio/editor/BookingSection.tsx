import { CURRENCIES, CURRENCY_CODES } from '@unfurl/contract';
import { useEffect, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Section, SelectField } from '../../../components/common';
import { useServerConfig } from '../../../hooks/data/useServerConfig';
import type { EditLimits } from '../../../utils/eventEdits';
import { formatCount } from '../../../utils/numbers';
import { describeTypedPrice } from '../../../utils/studioLabels';
import { EditorField, EditorTextField } from './EditorField';
import { setFieldValues, useEventFormContext } from './useEventForm';
import { useSuggestedDefaults } from './useVenueLocation';

const CURRENCY_OPTIONS = CURRENCY_CODES.map(value => ({
  value,
  label: `${CURRENCIES[value].name} (${value})`,
}));

export function BookingSection({ limits }: { limits: EditLimits }): ReactElement {
  const form = useEventFormContext();
  const { control, resetField } = form;
  const [price, currency, isChosen] = useWatch({
    control,
    name: ['price', 'currency', 'isCurrencyChosen'],
  });
  const { data: config } = useServerConfig();
  const suggestedCurrency = useSuggestedDefaults()?.currency;
  const { takenSeatCount } = limits;
  const hasBookings = takenSeatCount > 0;

  // A suggestion replaces the default value, so it does not count as an unsaved change.
  useEffect(() => {
    if (suggestedCurrency && !isChosen) resetField('currency', { defaultValue: suggestedCurrency });
  }, [suggestedCurrency, isChosen, resetField]);

  // Otherwise a later change of venue would give the typed amount another value.
  function keepCurrency(): void {
    if (suggestedCurrency) setFieldValues(form, { isCurrencyChosen: true });
  }

  function getPriceHint(): string {
    if (hasBookings) return 'The price and currency are fixed because people have booked.';
    if (config?.paymentsEnabled === false)
      return 'Payments are not set up on this server, so events are free.';
    return describeTypedPrice(price, currency);
  }

  return (
    <Section title="Booking" gap="lg">
      <EditorTextField
        name="capacity"
        label="Places"
        icon="account-multiple-outline"
        hint={
          hasBookings
            ? `${formatCount(takenSeatCount, 'place is', 'places are')} taken, so you can’t offer fewer.`
            : undefined
        }
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
      />
      <EditorField name="currency">
        {field => (
          <SelectField
            {...field}
            label="Currency"
            icon="cash"
            options={CURRENCY_OPTIONS}
            disabled={hasBookings}
            onChange={code => setFieldValues(form, { currency: code, isCurrencyChosen: true })}
          />
        )}
      </EditorField>
      <EditorTextField
        name="price"
        label="Price"
        icon="ticket-outline"
        hint={getPriceHint()}
        disabled={hasBookings}
        inputMode="decimal"
        returnKeyType="done"
        onChangeText={keepCurrency}
      />
    </Section>
  );
}
