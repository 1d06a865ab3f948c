import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ApiError, isRetryable } from '@/api/api-error';
import { getErrorMessage } from '@/api/problem-message';
import { Callout } from '@/components/callout';
import { Text } from '@/components/text';
import { useAction } from '@/features/common/use-action';
import { CodeInput } from './code-input';

/** Passes a complete code to `verifyCode`, and shows a refusal beside it. A new `key` clears both. */
export function CodeVerification({ verifyCode }: { verifyCode: (code: string) => Promise<unknown> }): ReactNode {
  const { t } = useTranslation();
  const [refusal, setRefusal] = useState<ApiError | null>(null);
  const verification = useAction(
    (code: string) => {
      setRefusal(null);
      return verifyCode(code);
    },
    (error) => {
      const isRefusal = error.status > 0 && !isRetryable(error);
      if (isRefusal) setRefusal(error);
      return isRefusal;
    },
  );
  return (
    <>
      <CodeInput hasError={refusal !== null} onComplete={verification.run} />
      {refusal && <Callout tone="danger" message={getErrorMessage(t, refusal)} />}
      {verification.isRunning && (
        <Text variant="bodyStrong" color="primary" align="center" role="status">
          {t('auth.verifying')}
        </Text>
      )}
    </>
  );
}
