import { yupResolver } from '@hookform/resolvers/yup';
import { sessionRequestSchema, SIGN_IN_CODE_MINUTES, signInCodeField } from '@unfurl/contract';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  FormTextField,
  Row,
  showToast,
  Stack,
  Text,
} from '../../../components/common';
import { useSendSignInCode, useSignInWithCode, type SentCode } from '../../../hooks/data/useSignIn';
import { spacing, typeScale } from '../../../theme';
import { ResendButton } from './ResendButton';
import { setFormError } from './setFormError';

const codeFormSchema = sessionRequestSchema.pick(['code']);

interface CodeFormProps {
  sentCode: SentCode;
  linkToken?: string;
  onCodeSent: (sentCode: SentCode) => void;
  onChangeEmail: () => void;
}

export function CodeForm({
  sentCode,
  linkToken,
  onCodeSent,
  onChangeEmail,
}: CodeFormProps): ReactElement {
  const { challengeId, email, sentAt } = sentCode;
  const signIn = useSignInWithCode(linkToken);
  const sendCode = useSendSignInCode();
  const form = useForm({
    resolver: yupResolver(codeFormSchema),
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const formErrorMessage = form.formState.errors.root?.message;
  const handleError = (error: Error): void => setFormError(error, form);

  const submitCode = form.handleSubmit(({ code }) => {
    if (signIn.isPending) return;
    signIn.mutate({ challengeId, code }, { onError: handleError });
  });

  function handleCodeChange(code: string): void {
    form.clearErrors();
    if (signInCodeField.isValidSync(code)) void submitCode();
  }

  function handleCodeResent(resentCode: SentCode): void {
    form.reset();
    onCodeSent(resentCode);
    showToast('We’ve sent you a new code');
  }

  return (
    <Stack gap="gutter">
      <Stack gap="xs">
        <Text role="heading" variant="title">
          Check your e-mail
        </Text>
        <Text variant="detail" color="inkMuted">
          We’ve sent a code to <Text variant="detailStrong">{email}</Text>
        </Text>
      </Stack>
      {/* A `maxLength` would truncate a code that is pasted with spaces. */}
      <FormTextField
        control={form.control}
        name="code"
        label="Six-digit code"
        hint={`It works for ${SIGN_IN_CODE_MINUTES} minutes.`}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        style={styles.codeInput}
        onChangeText={handleCodeChange}
        onSubmitEditing={() => void submitCode()}
      />
      {formErrorMessage ? <Banner tone="danger" message={formErrorMessage} /> : null}
      <Stack gap="sm">
        <Button label="Sign in" busy={signIn.isPending} onPress={submitCode} />
        <Row wrap gap="none" justify="space-between" style={styles.secondaryActions}>
          <Button label="Change address" variant="text" compact onPress={onChangeEmail} />
          <ResendButton
            key={challengeId}
            sentAt={sentAt}
            busy={sendCode.isPending}
            onPress={() =>
              sendCode.mutate(email, { onSuccess: handleCodeResent, onError: handleError })
            }
          />
        </Row>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  codeInput: { ...typeScale.title, letterSpacing: spacing.sm, textAlign: 'center' },
  // The negative margins align the labels, rather than the touch targets, with the card's content.
  secondaryActions: { marginHorizontal: -spacing.sm, marginBottom: -spacing.md },
});
