import { yupResolver } from '@hookform/resolvers/yup';
import { codeRequestSchema } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Banner, Button, FormTextField, Stack, Text } from '../../../components/common';
import { useSendSignInCode, type SentCode } from '../../../hooks/data/useSignIn';
import { setFormError } from './setFormError';

interface EmailFormProps {
  title: string;
  message: string;
  initialEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailForm({
  title,
  message,
  initialEmail,
  onCodeSent,
}: EmailFormProps): ReactElement {
  const sendCode = useSendSignInCode();
  const form = useForm({
    resolver: yupResolver(codeRequestSchema),
    defaultValues: { email: initialEmail },
  });
  const formErrorMessage = form.formState.errors.root?.message;

  const submitEmail = form.handleSubmit(({ email }) => {
    if (sendCode.isPending) return;
    sendCode.mutate(email, { onSuccess: onCodeSent, onError: error => setFormError(error, form) });
  });

  return (
    <Stack gap="gutter">
      <Stack gap="xs">
        <Text role="heading" variant="title">
          {title}
        </Text>
        <Text variant="detail" color="inkMuted">
          {message}
        </Text>
      </Stack>
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail address"
        icon="email-outline"
        placeholder="you@example.com"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus={initialEmail !== ''}
        enterKeyHint="send"
        onSubmitEditing={() => void submitEmail()}
      />
      {formErrorMessage ? <Banner tone="danger" message={formErrorMessage} /> : null}
      <Button label="Send code" busy={sendCode.isPending} onPress={submitEmail} />
    </Stack>
  );
}
