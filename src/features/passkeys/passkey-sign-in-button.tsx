import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreatePasskeySignInOptionsMutation, useVerifyPasskeyMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { useAction } from '@/features/common/use-action';
import { useAppDispatch } from '@/store/hooks';
import { startSession } from '@/store/session-thunks';
import { getPasskeyAssertion, isPasskeySupported } from './authenticator';
import { showPromptFailure } from './show-prompt-failure';

/** Renders nothing where passkeys are unavailable. */
export function PasskeySignInButton(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [createOptions] = useCreatePasskeySignInOptionsMutation();
  const [verifyPasskey] = useVerifyPasskeyMutation();
  const signIn = useAction(async () => {
    const result = await getPasskeyAssertion(await createOptions().unwrap());
    if (result.failure) return showPromptFailure(t, result.failure);
    const { token } = await verifyPasskey({ passkeyAssertion: result.credential }).unwrap();
    await dispatch(startSession(token));
  });

  if (!isPasskeySupported()) return null;
  return (
    <Button
      label={t('passkeys.signIn')}
      icon="finger-print"
      variant="secondary"
      isLoading={signIn.isRunning}
      onPress={signIn.run}
    />
  );
}
