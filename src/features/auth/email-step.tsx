import { normalizeEmail } from '@domain/user-text';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { useRequestCodeMutation } from '@/api/generated';
import { Button } from '@/components/button';
import { EmailField } from '@/components/email-field';
import { FormField } from '@/components/form-field';
import { IconButton } from '@/components/icon-button';
import { Column } from '@/components/layout';
import { Mascot } from '@/components/mascot';
import { Text } from '@/components/text';
import { useFieldRules } from '@/features/common/use-field-rules';
import { useFormSubmit } from '@/features/common/use-form-submit';
import { PasskeySignInButton } from '@/features/passkeys/passkey-sign-in-button';
import { useLanguage } from '@/hooks/use-language';
import { useDependencies } from '@/lib/dependencies';
import { openTab } from '@/lib/open-tab';
import { AuthFrame } from './auth-frame';
import { LanguageChip } from './language-chip';

interface EmailStepProps {
  initialEmail: string;
  onCodeSent: (email: string) => void;
}

export function EmailStep({ initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const rules = useFieldRules();
  const { height } = useWindowDimensions();
  const { SignInAccessory } = useDependencies();
  const [requestCode] = useRequestCodeMutation();
  const form = useForm({ defaultValues: { email: initialEmail } });
  const { submit, isSubmitting } = useFormSubmit(form, async ({ email }) => {
    await requestCode({ codeRequest: { email, language } }).unwrap();
    onCodeSent(normalizeEmail(email));
  });

  return (
    <AuthFrame
      title={t('auth.signIn')}
      trailing={<LanguageChip />}
      leading={router.canGoBack() && <IconButton icon="close" label={t('common.close')} onPress={router.back} />}
    >
      <Column gap="none" align="center">
        <Mascot width={Math.min(320, height * 0.36)} />
        <Text variant="display" color="primary" role="heading">
          Salto
        </Text>
        <Text color="textSecondary" align="center">
          {t('auth.tagline')}
        </Text>
      </Column>
      <FormField
        control={form.control}
        name="email"
        rules={rules.required}
        render={(field) => <EmailField {...field} autoComplete="email" onSubmitEditing={submit} />}
      />
      <Column>
        <Button label={t('auth.sendCode')} isLoading={isSubmitting} onPress={submit} />
        <PasskeySignInButton />
        <Button label={t('auth.browse')} variant="quiet" size="small" onPress={() => openTab('/events')} />
      </Column>
      {SignInAccessory && <SignInAccessory />}
    </AuthFrame>
  );
}
