import { useState } from 'react';

import { useServices } from '../../../hooks';
import { CodeStep } from '../components/CodeStep';
import { EmailStep } from '../components/EmailStep';
import { SignInFrame } from '../components/SignInFrame';

export function SignInScreen() {
  const { SignInFooter } = useServices();
  const [{ email, linkingError, isCodeSent }, setStep] = useState({ email: '' });

  if (isCodeSent) {
    return (
      <SignInFrame>
        <CodeStep email={email} linkingError={linkingError} onBack={() => setStep({ email })} />
      </SignInFrame>
    );
  }
  return (
    <SignInFrame footer={SignInFooter && <SignInFooter />}>
      <EmailStep
        initialEmail={email}
        onCodeSent={(request) => setStep({ ...request, isCodeSent: true })}
      />
    </SignInFrame>
  );
}
