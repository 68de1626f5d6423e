import type { EventInput, YogaEvent } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Divider, Page, TopBar } from '../../../components/common';
import { OfflineBar } from '../../../components/data';
import { useDiscardConfirmation } from '../../../components/forms/useDiscardConfirmation';
import { useNow } from '../../../hooks/useNow';
import { useStackNavigation } from '../../../hooks/useStackNavigation';
import { hasErrorCode } from '../../../services/requestError';
import { spacing } from '../../../theme';
import { getEditLimits, isEventMove } from '../../../utils/eventEdits';
import type { EventFormValues } from '../../../utils/eventForm';
import { BasicsSection } from './BasicsSection';
import { BookingSection } from './BookingSection';
import { ConfirmChangesSheet } from './ConfirmChangesSheet';
import { DescriptionSection } from './DescriptionSection';
import { EditorFooter } from './EditorFooter';
import { LocationSection } from './LocationSection';
import { PayoutsRequiredDialog } from './PayoutsRequiredDialog';
import { TimeSection } from './TimeSection';
import { FieldViewsContext, useErrorScroll } from './useErrorScroll';
import { useEventForm } from './useEventForm';
import { useEventSubmission, type EditorAction } from './useEventSubmission';

interface EventFormProps {
  title: string;
  /** Null for a new event or a duplicate. */
  event: YogaEvent | null;
  initialValues: EventFormValues;
}

export function EventForm({ title, event, initialValues }: EventFormProps): ReactElement {
  const navigation = useStackNavigation();
  const now = useNow();
  // Read once: a field that locked after it was edited could not be changed back.
  const [limits] = useState(() => getEditLimits(event, now));
  const form = useEventForm(initialValues);
  const { scrollRef, contentRef, fieldViews, scrollToFirstError } = useErrorScroll(form);
  const [isUploading, setIsUploading] = useState(false);
  const [confirmation, setConfirmation] = useState<{ input: EventInput; isOpen: boolean }>();
  const { discardDialog, skipConfirmation } = useDiscardConfirmation(
    form.formState.isDirty || isUploading,
  );
  const submission = useEventSubmission({
    form,
    eventId: event?.id ?? null,
    onFieldErrors: scrollToFirstError,
    onSuccess(eventId) {
      // The teacher may have closed the editor during a slow request.
      if (!navigation.isFocused()) return;
      skipConfirmation();
      if (event) navigation.goBack();
      else navigation.replace('ManageEvent', { eventId });
    },
  });

  function startAction(action: EditorAction): void {
    Keyboard.dismiss();
    void form.handleSubmit(input => {
      const needsConfirmation =
        event && limits.isPublished && (event.seriesId !== null || isEventMove(event, input));
      if (needsConfirmation) setConfirmation({ input, isOpen: true });
      else void submission.submitEvent(action, input);
    }, scrollToFirstError)();
  }

  return (
    <FormProvider {...form}>
      <Page
        scrollRef={scrollRef}
        header={
          <>
            <TopBar title={title} leading="close" />
            <OfflineBar />
          </>
        }
        footer={
          <EditorFooter
            isPublished={limits.isPublished}
            isUploading={isUploading}
            submission={submission}
            onAction={startAction}
          />
        }
      >
        <FieldViewsContext value={fieldViews}>
          <View
            ref={contentRef}
            collapsable={false}
            style={[styles.sections, submission.pendingAction !== null && styles.submitting]}
          >
            <BasicsSection />
            <Divider />
            <LocationSection limits={limits} />
            <Divider />
            <TimeSection limits={limits} />
            <Divider />
            <BookingSection limits={limits} />
            <Divider />
            <DescriptionSection onUploadingChange={setIsUploading} />
          </View>
        </FieldViewsContext>
      </Page>
      {event && confirmation && (
        <ConfirmChangesSheet
          event={event}
          visible={confirmation.isOpen}
          isMove={isEventMove(event, confirmation.input)}
          onConfirm={scope => void submission.submitEvent('saveChanges', confirmation.input, scope)}
          onClose={() => setConfirmation({ ...confirmation, isOpen: false })}
        />
      )}
      <PayoutsRequiredDialog
        visible={hasErrorCode(submission.error, 'payouts_required')}
        isPublished={limits.isPublished}
        onClose={submission.clearError}
      />
      {discardDialog}
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.xl },
  // An edit made during a request would not be part of it.
  submitting: { pointerEvents: 'none' },
});
