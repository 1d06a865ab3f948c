import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';
import { useRequestCodeMutation, useVerifyCodeMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { SittingMascot } from '@/components/mascot';
import { Text } from '@/components/text';
import { useAction } from '@/features/common/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useNow } from '@/hooks/use-now';
import { showToast } from '@/lib/toast';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session-thunks';
import { AuthFrame } from './auth-frame';
import { CodeVerification } from './code-verification';
import { LanguageChip } from './language-chip';

const RESEND_DELAY_SECONDS = 30;

interface CodeStepProps {
  email: string;
  onBack: () => void;
}

function ResendButton({ email, onResent }: { email: string; onResent: () => void }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const now = useNow(1000);
  const [sentAt, setSentAt] = useState(now);
  const [requestCode] = useRequestCodeMutation();
  const resend = useAction(async () => {
    await requestCode({ codeRequest: { email, language } }).unwrap();
    setSentAt(now);
    showToast({ message: t('auth.codeResent') });
    onResent();
  });
  const seconds = RESEND_DELAY_SECONDS - Math.round((now.getTime() - sentAt.getTime()) / 1000);
  if (seconds > 0)
    return (
      <Text color="textSecondary" align="center">
        {t('auth.resendCountdown', { seconds })}
      </Text>
    );
  return (
    <Button label={t('auth.resend')} variant="text" size="small" isLoading={resend.isRunning} onPress={resend.run} />
  );
}

export function CodeStep({ email, onBack }: CodeStepProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const dispatch = useAppDispatch();
  const [verifyCode] = useVerifyCodeMutation();
  const [resendCount, setResendCount] = useState(0);

  async function signIn(code: string): Promise<void> {
    const { token } = await verifyCode({ codeVerification: { email, code, language } }).unwrap();
    await dispatch(startSession(token));
  }

  useEffect(() => {
    if (process.env.EXPO_OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);

  return (
    <AuthFrame
      title={t('auth.codeTitle')}
      trailing={<LanguageChip />}
      leading={<IconButton icon="chevron-back" label={t('auth.changeEmail')} onPress={onBack} />}
    >
      <Column gap="sm" align="center">
        <SittingMascot icon="mail-open" />
        <Text variant="largeTitle" role="heading" align="center">
          {t('auth.codeTitle')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('auth.codeInstruction', { email })}
        </Text>
      </Column>
      <CodeVerification key={resendCount} verifyCode={signIn} />
      <ResendButton email={email} onResent={() => setResendCount((count) => count + 1)} />
    </AuthFrame>
  );
}
