import { EVENT_TYPE_LABELS, EVENT_TYPES, MAX_TITLE_LENGTH } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { ChipGroup, Field, Stack } from '../../../components/common';
import { StyleChips } from '../../../components/styles/StyleChips';
import { EditorField, EditorTextField } from './EditorField';

const TYPE_OPTIONS = EVENT_TYPES.map(value => ({ value, label: EVENT_TYPE_LABELS[value] }));

export function BasicsSection(): ReactElement {
  return (
    <Stack gap="lg">
      <EditorTextField
        name="title"
        label="Title"
        placeholder="Slow flow for busy people"
        maxCharacters={MAX_TITLE_LENGTH}
        returnKeyType="done"
      />
      <EditorField name="type">
        {({ error, ...field }) => (
          <Field label="Type" error={error}>
            <ChipGroup label="Type" options={TYPE_OPTIONS} {...field} />
          </Field>
        )}
      </EditorField>
      <EditorField name="styles">
        {({ value, error, onChange }) => (
          <Field label="Styles" error={error}>
            <StyleChips values={value} onChange={onChange} />
          </Field>
        )}
      </EditorField>
    </Stack>
  );
}
