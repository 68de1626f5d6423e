import type { NamedPoint } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Field } from '../../../components/common';
import { PlaceField } from '../../../components/places/PlaceField';
import { StyleChips } from '../../../components/styles/StyleChips';
import type { ProfileForm } from './useProfileForm';

const STYLES_LABEL = 'Favourite styles';

function HomeAreaField({ form }: { form: ProfileForm }): ReactElement {
  const { homeName, homeLat, homeLng } = useWatch({ control: form.control, name: 'details' });
  const hasHome = homeLat != null && homeLng != null;

  function handleChange(home: NamedPoint | null): void {
    form.setValue('details.homeName', home?.name ?? null, { shouldDirty: true });
    form.setValue('details.homeLat', home?.lat ?? null, { shouldDirty: true });
    form.setValue('details.homeLng', home?.lng ?? null, { shouldDirty: true });
  }

  return (
    <PlaceField
      label="Home area"
      hint="Discover starts here."
      clearLabel="No home area"
      value={hasHome ? { name: homeName ?? 'Home', lat: homeLat, lng: homeLng } : null}
      onChange={handleChange}
    />
  );
}

export function PracticeFields({ form }: { form: ProfileForm }): ReactElement {
  const { field } = useController({ control: form.control, name: 'details.styles' });
  return (
    <>
      <HomeAreaField form={form} />
      <Field label={STYLES_LABEL} hint="We use them to suggest teachers.">
        <StyleChips label={STYLES_LABEL} values={field.value ?? []} onChange={field.onChange} />
      </Field>
    </>
  );
}
