import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRetryable } from '@/api/api-error';
import { useReauthenticateSessionMutation, useRequestCodeMutation } from '@/api/generated';
import { getErrorMessage } from '@/api/problem-message';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Sheet } from '@/components/sheet';
import { useAction } from '@/features/common/use-action';
import { useLanguage } from '@/hooks/use-language';
import { useProfile } from '@/hooks/use-profile';
import { CodeInput } from './code-input';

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
  const [reauthenticateSession, { error, reset }] = useReauthenticateSessionMutation();

  const codeRequest = useAction(async () => {
    await requestCode({ codeRequest: { email, language } }).unwrap();
    reset();
    setSentCodeCount((count) => count + 1);
  });
  const verification = useAction(
    async (code: string) => {
      await reauthenticateSession({ reauthentication: { code } }).unwrap();
      onConfirmed();
    },
    // A refusal is shown beside the code.
    (apiError) => apiError.status > 0 && !isRetryable(apiError),
  );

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
          isLoading={codeRequest.isRunning || verification.isRunning}
          onPress={codeRequest.run}
        />
      }
    >
      {isCodeSent && (
        <>
          <CodeInput key={sentCodeCount} hasError={!!error} onComplete={verification.run} />
          {!!error && <Callout tone="danger" message={getErrorMessage(t, error)} />}
        </>
      )}
    </Sheet>
  );
}
