import { teacherProfileSchema, userPatchSchema, type User } from '@unfurl/contract';
import type { ReactElement } from 'react';
import {
  Button,
  Divider,
  FormTextField,
  Page,
  Section,
  showToast,
  TopBar,
} from '../../components/common';
import { OfflineBar } from '../../components/data';
import type { ProfileChanges } from '../../hooks/data/useAccount';
import { useCurrentUser } from '../../hooks/useSession';
import type { StackScreenProps } from '../../types/routes';
import { PracticeFields } from './parts/PracticeFields';
import { ProfilePhotoField } from './parts/ProfilePhotoField';
import { TeacherFields } from './parts/TeacherFields';
import { useProfileForm } from './parts/useProfileForm';

function getEditableValues(user: User): ProfileChanges {
  const options = { stripUnknown: true };
  return {
    details: userPatchSchema.cast(user, options),
    teacherProfile: user.teacher && teacherProfileSchema.cast(user.teacher, options),
  };
}

export function EditAccountScreen({ navigation }: StackScreenProps<'EditAccount'>): ReactElement {
  const user = useCurrentUser();
  const { form, saveAction, setIsUploading, discardDialog } = useProfileForm(
    getEditableValues(user),
    handleSaved,
  );

  function handleSaved(): void {
    navigation.goBack();
    showToast('Profile saved');
  }

  return (
    <Page
      header={
        <>
          <TopBar title="Edit profile" />
          <OfflineBar />
        </>
      }
      footer={<Button label="Save changes" {...saveAction} />}
    >
      <ProfilePhotoField form={form} onUploadingChange={setIsUploading} />
      <FormTextField
        control={form.control}
        name="details.displayName"
        label="Your name"
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {form.getValues('teacherProfile') && (
        <>
          <Divider />
          <Section title="Your teaching" subtitle="Anyone can see this." gap="lg">
            <TeacherFields form={form} />
          </Section>
        </>
      )}
      <Divider />
      <Section title="Your practice" subtitle="Only you see this." gap="lg">
        <PracticeFields form={form} />
      </Section>
      {discardDialog}
    </Page>
  );
}
