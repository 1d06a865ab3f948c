import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Mascot } from '@/components/mascot';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/use-profile';

function SignInCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Row gap="md">
        <Mascot width={104} />
        <Column fill gap="xs">
          <Text variant="heading">{t('settings.visitor.title')}</Text>
          <Text variant="caption">{t('settings.visitor.message')}</Text>
        </Column>
      </Row>
      <Button label={t('auth.signIn')} onPress={() => router.push('/sign-in')} />
    </Card>
  );
}

/** Shows who is signed in, or invites a visitor to sign in. */
export function AccountCard(): ReactNode {
  const { t } = useTranslation();
  const profile = useProfile();
  if (!profile) return <SignInCard />;
  return (
    <Card onPress={() => router.push('/settings/profile')}>
      <Row gap="md">
        <Avatar name={profile.name ?? profile.email} size={60} />
        <Column fill gap="none">
          <Text variant="heading" numberOfLines={2}>
            {profile.name}
          </Text>
          <Text variant="caption" numberOfLines={1}>
            {profile.email}
          </Text>
          <Text variant="captionStrong" color="primary">
            {t('settings.profile.edit')}
          </Text>
        </Column>
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Row>
    </Card>
  );
}
