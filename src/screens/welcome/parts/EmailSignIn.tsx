import { useCallback, useState, type ReactElement, type ReactNode } from 'react';
import type { SentCode } from '../../../hooks/data/useSignIn';
import { useAndroidBackHandler } from '../../../hooks/useAndroidBackHandler';
import { CodeForm } from './CodeForm';
import { EmailForm } from './EmailForm';

interface EmailSignInProps {
  title: string;
  message: string;
  initialEmail?: string;
  /** Links a social identity to the account that signs in. */
  linkToken?: string;
  /** Rendered below the e-mail form until a code is sent. */
  children: ReactNode;
}

export function EmailSignIn({
  title,
  message,
  initialEmail = '',
  linkToken,
  children,
}: EmailSignInProps): ReactElement {
  const [sentCode, setSentCode] = useState<SentCode | null>(null);
  const [previousEmail, setPreviousEmail] = useState(initialEmail);
  const showEmailForm = useCallback(() => setSentCode(null), []);
  useAndroidBackHandler(sentCode ? showEmailForm : null);

  function handleCodeSent(code: SentCode): void {
    setSentCode(code);
    setPreviousEmail(code.email);
  }

  if (sentCode) {
    return (
      <CodeForm
        sentCode={sentCode}
        linkToken={linkToken}
        onCodeSent={handleCodeSent}
        onChangeEmail={showEmailForm}
      />
    );
  }
  return (
    <>
      <EmailForm
        title={title}
        message={message}
        initialEmail={previousEmail}
        onCodeSent={handleCodeSent}
      />
      {children}
    </>
  );
}
