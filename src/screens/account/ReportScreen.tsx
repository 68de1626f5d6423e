import { yupResolver } from '@hookform/resolvers/yup';
import {
  MAX_REPORT_DETAILS_LENGTH,
  REPORT_REASON_LABELS,
  REPORT_REASONS,
  reportSchema,
} from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  Button,
  Field,
  FormTextField,
  Page,
  RadioCard,
  showToast,
  Stack,
  TopBar,
} from '../../components/common';
import { OfflineBar, showErrorToast } from '../../components/data';
import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { useCreateReport } from '../../hooks/data/useSafety';
import { useIsOffline } from '../../hooks/useIsOffline';
import type { StackScreenProps } from '../../types/routes';

const REASON_LABEL = 'What’s wrong?';

export function ReportScreen({ navigation, route }: StackScreenProps<'Report'>): ReactElement {
  const createReport = useCreateReport();
  const isOffline = useIsOffline();
  const form = useForm({
    resolver: yupResolver(reportSchema),
    defaultValues: { ...route.params, details: '' },
  });
  const { field, fieldState } = useController({ control: form.control, name: 'reason' });
  const { discardDialog, skipConfirmation } = useDiscardConfirmation(
    Boolean(form.formState.dirtyFields.details),
  );

  function handleSent(): void {
    skipConfirmation();
    navigation.goBack();
    showToast('Thank you. We’ll look into it.', { title: 'Report sent' });
  }

  const submitReport = form.handleSubmit(report =>
    createReport.mutate(report, { onSuccess: handleSent, onError: showErrorToast }),
  );

  return (
    <Page
      header={
        <>
          <TopBar title={`Report ${route.params.targetType}`} />
          <OfflineBar />
        </>
      }
      footer={
        <Button
          label="Send report"
          busy={createReport.isPending}
          disabled={isOffline}
          onPress={submitReport}
        />
      }
    >
      <Field label={REASON_LABEL} error={fieldState.error?.message}>
        <Stack gap="sm" role="radiogroup" aria-label={REASON_LABEL}>
          {REPORT_REASONS.map(reason => (
            <RadioCard
              key={reason}
              label={REPORT_REASON_LABELS[reason]}
              selected={reason === field.value}
              onPress={() => field.onChange(reason)}
            />
          ))}
        </Stack>
      </Field>
      <FormTextField
        control={form.control}
        name="details"
        label="Details (optional)"
        hint="The teacher won’t know who sent this. If someone is in danger, call the emergency services."
        multiline
        maxCharacters={MAX_REPORT_DETAILS_LENGTH}
      />
      {discardDialog}
    </Page>
  );
}
