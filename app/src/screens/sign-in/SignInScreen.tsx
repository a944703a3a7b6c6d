import { useState } from 'react';
import { useSession } from '../../state/sessionHooks';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

export function SignInScreen() {
  const session = useSession();
  const [email, setEmail] = useState(session.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(recipient: string) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (isCodeSent) {
    return <CodeStep email={email} onChangeEmail={() => setIsCodeSent(false)} />;
  }
  return <EmailStep defaultEmail={email} onCodeSent={showCodeStep} />;
}
