import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { type IconName, IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Section } from '@/components/section';
import { Text } from '@/components/text';
import type { Tone } from '@/constants/theme';
import { navigateBack } from '@/lib/navigate-back';

const STORED_DATA = [
  { key: 'account', icon: 'person-outline' },
  { key: 'dogs', icon: 'paw-outline' },
  { key: 'competition', icon: 'trophy-outline' },
  { key: 'device', icon: 'phone-portrait-outline' },
] as const satisfies { key: string; icon: IconName }[];

const AUDIENCES = [
  { key: 'everyone', icon: 'globe-outline', tone: 'info' },
  { key: 'signedIn', icon: 'people-outline', tone: 'success' },
  { key: 'clubs', icon: 'flag-outline', tone: 'primary' },
  { key: 'federations', icon: 'ribbon-outline', tone: 'warning' },
] as const satisfies { key: string; icon: IconName; tone: Tone }[];

export function PrivacyScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen eyebrow={t('settings.title')} title={t('settings.privacy.title')} onBack={() => navigateBack('/settings')}>
      <Section title={t('settings.privacy.storedTitle')}>
        <RowGroup>
          {STORED_DATA.map(({ key, icon }) => (
            <ListRow
              key={key}
              icon={icon}
              title={t(`settings.privacy.stored.${key}.title`)}
              subtitle={t(`settings.privacy.stored.${key}.text`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('settings.privacy.audiencesTitle')}>
        {AUDIENCES.map(({ key, icon, tone }) => (
          <Card key={key}>
            <Row gap="md" align="flex-start">
              <IconTile name={icon} tone={tone} />
              <Column fill gap="none">
                <Text variant="bodyStrong">{t(`settings.privacy.audiences.${key}.title`)}</Text>
                <Text variant="caption">{t(`settings.privacy.audiences.${key}.text`)}</Text>
              </Column>
            </Row>
          </Card>
        ))}
      </Section>
      <Text variant="caption" align="center">
        {t('settings.privacy.rights')}
      </Text>
      <Button label={t('settings.privacy.openSettings')} variant="tonal" onPress={() => navigateBack('/settings')} />
    </Screen>
  );
}
