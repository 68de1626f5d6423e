import { yupResolver } from '@hookform/resolvers/yup';
import { MAX_MESSAGE_LENGTH, messageInputSchema, type MessageInput } from '@unfurl/contract';
import { useState, type ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { Banner, Button, FormTextField, Page, showToast, TopBar } from '../../components/common';
import { OfflineBar } from '../../components/data';
import { useDiscardConfirmation } from '../../components/forms/useDiscardConfirmation';
import { PhotoField } from '../../components/photos/PhotoField';
import { applyFieldErrors } from '../../hooks/applyFieldErrors';
import { useSendMessage } from '../../hooks/data/useMessages';
import { useIsOffline } from '../../hooks/useIsOffline';
import { getErrorMessage, hasErrorCode } from '../../services/requestError';
import type { StackScreenProps } from '../../types/routes';
import { AudienceField } from './parts/AudienceField';

export function ComposerScreen({ navigation, route }: StackScreenProps<'Composer'>): ReactElement {
  const eventId = route.params?.eventId ?? null;
  const form = useForm<MessageInput>({
    resolver: yupResolver(messageInputSchema),
    defaultValues: { audience: eventId ? 'event' : 'followers', eventId, text: '', imageUrl: null },
  });
  const { control } = form;
  const photo = useController({ control, name: 'imageUrl' });
  const [text, audience] = form.watch(['text', 'audience']);
  const [isUploading, setIsUploading] = useState(false);
  const isOffline = useIsOffline();
  const sending = useSendMessage();
  const { discardDialog, skipConfirmation } = useDiscardConfirmation(
    text.trim() !== '' || photo.field.value !== null || isUploading,
  );

  function submitMessage(input: MessageInput): void {
    sending.mutate(input, {
      onSuccess() {
        skipConfirmation();
        showToast('Message sent');
        navigation.goBack();
      },
      onError: error => applyFieldErrors(error, form),
    });
  }

  const footer = (
    <>
      {sending.error && !hasErrorCode(sending.error, 'invalid_input') && (
        <Banner tone="danger" message={getErrorMessage(sending.error)} />
      )}
      <Button
        label={audience === 'event' ? 'Send to attendees' : 'Send to followers'}
        icon="send"
        busy={sending.isPending}
        disabled={isOffline || isUploading}
        onPress={form.handleSubmit(submitMessage)}
      />
    </>
  );

  return (
    <Page
      header={
        <>
          <TopBar title="New message" leading="close" />
          <OfflineBar />
        </>
      }
      footer={footer}
    >
      <FormTextField
        control={control}
        name="text"
        label="Message"
        placeholder="Share a thought or an update"
        multiline
        maxCharacters={MAX_MESSAGE_LENGTH}
      />
      <AudienceField control={control} />
      <PhotoField
        variant="wide"
        label="Photo (optional)"
        value={photo.field.value}
        error={photo.fieldState.error?.message}
        onChange={photo.field.onChange}
        onUploadingChange={setIsUploading}
      />
      {discardDialog}
    </Page>
  );
}
