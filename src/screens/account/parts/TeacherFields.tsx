import { MAX_BIO_LENGTH, MAX_TEACHER_STYLES, type NamedPoint } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { Field, FormTextField } from '../../../components/common';
import { PlaceField } from '../../../components/places/PlaceField';
import { StyleChips } from '../../../components/styles/StyleChips';
import type { ProfileForm } from './useProfileForm';

const STYLES_LABEL = 'Styles you teach';

function TaughtStylesField({ form }: { form: ProfileForm }): ReactElement {
  const { field, fieldState } = useController({
    control: form.control,
    name: 'teacherProfile.styles',
  });
  return (
    <Field
      label={STYLES_LABEL}
      counter={{ count: field.value.length, limit: MAX_TEACHER_STYLES }}
      error={fieldState.error?.message}
    >
      <StyleChips label={STYLES_LABEL} values={field.value} onChange={field.onChange} />
    </Field>
  );
}

function PrimaryLocationField({ form }: { form: ProfileForm }): ReactElement {
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'teacherProfile.primaryCity' });
  const [lat, lng] = useWatch({
    control,
    name: ['teacherProfile.primaryLat', 'teacherProfile.primaryLng'],
  });

  function handleChange(town: NamedPoint | null): void {
    if (!town) return;
    form.setValue('teacherProfile.primaryLat', town.lat);
    form.setValue('teacherProfile.primaryLng', town.lng);
    field.onChange(town.name);
  }

  return (
    <PlaceField
      label="Where you teach"
      hint="Students nearby can find you. They see only the town or city."
      townsOnly
      value={field.value ? { name: field.value, lat, lng } : null}
      error={fieldState.error?.message}
      onChange={handleChange}
    />
  );
}

export function TeacherFields({ form }: { form: ProfileForm }): ReactElement {
  return (
    <>
      <PrimaryLocationField form={form} />
      <TaughtStylesField form={form} />
      <FormTextField
        control={form.control}
        name="teacherProfile.bio"
        label="Bio"
        placeholder="How you teach, and who your classes suit"
        multiline
        maxCharacters={MAX_BIO_LENGTH}
      />
    </>
  );
}
