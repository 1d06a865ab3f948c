import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { useCreatePasskeyRegistrationOptionsMutation, useRegisterPasskeyMutation } from '@/api/generated';
import { type SensitiveAction, useSensitiveAction } from '@/features/auth/use-sensitive-action';
import { showToast } from '@/lib/toast';
import { createPasskey } from './authenticator';
import { showPromptFailure } from './show-prompt-failure';

export function useAddPasskey(): SensitiveAction {
  const { t } = useTranslation();
  const [createOptions] = useCreatePasskeyRegistrationOptionsMutation();
  const [registerPasskey] = useRegisterPasskeyMutation();
  return useSensitiveAction(async () => {
    const result = await createPasskey(await createOptions().unwrap());
    if (result.failure) return showPromptFailure(t, result.failure);
    const name = Constants.deviceName || t('passkeys.defaultName');
    await registerPasskey({ passkeyRegistration: { name, credential: result.credential } }).unwrap();
    showToast({ message: t('passkeys.added') });
  });
}
