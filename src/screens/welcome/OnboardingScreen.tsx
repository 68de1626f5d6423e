import { yupResolver } from '@hookform/resolvers/yup';
import { userPatchSchema, type NamedPoint, type UserPatch } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Button, FormTextField, Page, Section } from '../../components/common';
import { OfflineBar, showErrorToast } from '../../components/data';
import { PlaceField } from '../../components/places/PlaceField';
import { StyleTileGrid } from '../../components/styles/StyleTileGrid';
import { applyFieldErrors } from '../../hooks/applyFieldErrors';
import { useUpdateUser } from '../../hooks/data/useUpdateUser';
import { toggleItem } from '../../utils/lists';
import { OnboardingHeader } from './parts/OnboardingHeader';

const DEFAULT_VALUES: UserPatch = { displayName: '', styles: [] };

/** Saving a name ends Onboarding: the root stack then replaces this screen with the tabs. */
export function OnboardingScreen(): ReactElement {
  const updateUser = useUpdateUser();
  const form = useForm({ resolver: yupResolver(userPatchSchema), defaultValues: DEFAULT_VALUES });
  const [home, setHome] = useState<NamedPoint | null>(null);

  function handleError(error: Error): void {
    if (!applyFieldErrors(error, form)) showErrorToast(error);
  }

  const submitDetails = form.handleSubmit(patch =>
    updateUser.mutate(
      { ...patch, homeName: home?.name, homeLat: home?.lat, homeLng: home?.lng },
      { onError: handleError },
    ),
  );

  return (
    <Page
      header={<OfflineBar />}
      footer={<Button label="Continue" busy={updateUser.isPending} onPress={submitDetails} />}
    >
      <OnboardingHeader />
      <FormTextField
        control={form.control}
        name="displayName"
        label="Your name"
        hint="Teachers see it when you follow them or book."
        icon="account-outline"
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <PlaceField
        label="Home area"
        hint="Optional. Only you see it, and Discover starts there."
        clearLabel="No home area"
        value={home}
        onChange={setHome}
      />
      <Section title="Favourite styles" subtitle="Choose any that you enjoy or want to try.">
        <Controller
          control={form.control}
          name="styles"
          render={({ field: { value = [], onChange } }) => (
            <StyleTileGrid
              selectedStyles={value}
              onPress={style => onChange(toggleItem(value, style))}
            />
          )}
        />
      </Section>
    </Page>
  );
}
