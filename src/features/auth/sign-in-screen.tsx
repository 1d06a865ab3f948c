import { Redirect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useProfile } from '@/hooks/use-profile';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { useReturnNavigation } from './return-path';

export function SignInScreen(): ReactNode {
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);
  const { returnTo } = useLocalSearchParams<{ returnTo?: string }>();
  const profile = useProfile();
  useReturnNavigation(!!profile?.name);

  function showCodeStep(recipientEmail: string): void {
    setEmail(recipientEmail);
    setIsCodeSent(true);
  }

  if (profile && !profile.name) return <Redirect href={{ pathname: '/profile-setup', params: { returnTo } }} />;
  return isCodeSent ? (
    <CodeStep email={email} onBack={() => setIsCodeSent(false)} />
  ) : (
    <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
  );
}
