import type { ReactElement } from 'react';
import { Button } from '../../../components/common';
import { useSocialSignIn } from '../../../hooks/data/useSocialSignIn';
import { EmailSignIn } from './EmailSignIn';
import { SocialButtons } from './SocialButtons';

export function SignInSteps(): ReactElement {
  const socialSignIn = useSocialSignIn();

  if (socialSignIn.unlinkedIdentity) {
    const { linkToken, providerName, suggestedEmail } = socialSignIn.unlinkedIdentity;
    return (
      <EmailSignIn
        key={linkToken}
        title="One more step"
        message={`Confirm your e-mail with a code, just this once. After that, ${providerName} signs you straight in.`}
        initialEmail={suggestedEmail ?? ''}
        linkToken={linkToken}
      >
        <Button label="Start again" variant="text" compact onPress={socialSignIn.discardIdentity} />
      </EmailSignIn>
    );
  }
  return (
    <EmailSignIn
      title="Welcome"
      message="Sign in or join with your e-mail. We’ll send you a code: no password needed."
    >
      <SocialButtons socialSignIn={socialSignIn} />
    </EmailSignIn>
  );
}
