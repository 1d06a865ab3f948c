import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useReauthenticateSessionMutation, useRequestCodeMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/features/common/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { CodeVerification } from './code-verification';

interface ReauthenticationSheetProps {
  onConfirmed: () => void;
  onClose: () => void;
}

export function ReauthenticationSheet({ onConfirmed, onClose }: ReauthenticationSheetProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const email = useProfile()?.email ?? '';
  const [sentCodeCount, setSentCodeCount] = useState(0);
  const [requestCode] = useRequestCodeMutation();
  const [reauthenticateSession] = useReauthenticateSessionMutation();

  const codeRequest = useAction(async () => {
    await requestCode({ codeRequest: { email, language } }).unwrap();
    setSentCodeCount((count) => count + 1);
  });

  async function confirmIdentity(code: string): Promise<void> {
    await reauthenticateSession({ reauthentication: { code } }).unwrap();
    onConfirmed();
  }

  const isCodeSent = sentCodeCount > 0;
  return (
    <Sheet
      title={t('settings.reauthentication.title')}
      subtitle={isCodeSent ? t('auth.codeInstruction', { email }) : t('settings.reauthentication.message', { email })}
      onClose={onClose}
      footer={
        <Button
          label={isCodeSent ? t('auth.resend') : t('auth.sendCode')}
          variant={isCodeSent ? 'text' : 'primary'}
          requiresConnection
          isLoading={codeRequest.isRunning}
          onPress={codeRequest.run}
        />
      }
    >
      {isCodeSent && <CodeVerification key={sentCodeCount} verifyCode={confirmIdentity} />}
    </Sheet>
  );
}
