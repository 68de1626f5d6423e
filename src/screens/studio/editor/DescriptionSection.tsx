import { MAX_DESCRIPTION_LENGTH } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { Section } from '../../../components/common';
import { PhotoField } from '../../../components/photos/PhotoField';
import { EditorField, EditorTextField } from './EditorField';

interface DescriptionSectionProps {
  onUploadingChange: (isUploading: boolean) => void;
}

export function DescriptionSection({ onUploadingChange }: DescriptionSectionProps): ReactElement {
  return (
    <Section title="Finishing touches" subtitle="Both are optional." gap="lg">
      <EditorTextField
        name="description"
        label="Description"
        placeholder="Who it suits, what to expect and what to bring"
        multiline
        maxCharacters={MAX_DESCRIPTION_LENGTH}
      />
      <EditorField name="imageUrl">
        {field => (
          <PhotoField
            variant="wide"
            hint={
              field.value ? undefined : 'Without a photo, we draw a cover in your style’s colours.'
            }
            onUploadingChange={onUploadingChange}
            {...field}
          />
        )}
      </EditorField>
    </Section>
  );
}
