import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/use-profile';
import { useDependencies } from '@/lib/dependencies';
import { AccountCard } from './account-card';
import { DownloadDataRow, OtherDevicesRow, SignOutRow } from './account-rows';
import { LanguageRow, ThemeRow } from './preference-rows';
import { SettingsGroup } from './settings-group';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { SettingsAccessory } = useDependencies();
  const profile = useProfile();
  const isSignedIn = profile !== null;
  const version = Constants.expoConfig?.version;
  return (
    <Screen eyebrow={t('settings.eyebrow')} title={t('settings.title')}>
      <AccountCard />
      <SettingsGroup title={t('settings.groups.preferences')}>
        <LanguageRow />
        <ThemeRow />
        {isSignedIn && (
          <ListRow
            icon="notifications-outline"
            title={t('settings.notifications.title')}
            subtitle={t('settings.notifications.subtitle')}
            onPress={() => router.push('/settings/notifications')}
          />
        )}
      </SettingsGroup>
      {isSignedIn && (
        <>
          <SettingsGroup title={t('settings.groups.organisations')}>
            {profile.memberships.map(({ id, orgId, orgType, orgName, role }) => (
              <ListRow
                key={id}
                icon={orgType === 'club' ? 'flag-outline' : 'ribbon-outline'}
                title={orgName}
                subtitle={t(`sport.role.${role}`)}
                onPress={() =>
                  router.push(orgType === 'club' ? `/clubs/${orgId}/staff` : `/federations/${orgId}/officers`)
                }
              />
            ))}
            <ListRow
              icon="add-circle-outline"
              title={t('settings.createClub.title')}
              subtitle={t('settings.createClub.subtitle')}
              onPress={() => router.push('/clubs/new')}
            />
          </SettingsGroup>
          <SettingsGroup title={t('settings.groups.security')}>
            <ListRow
              icon="finger-print"
              title={t('passkeys.title')}
              subtitle={t('passkeys.subtitle')}
              onPress={() => router.push('/settings/passkeys')}
            />
            <OtherDevicesRow />
          </SettingsGroup>
        </>
      )}
      <SettingsGroup title={t('settings.groups.privacy')}>
        <ListRow
          icon="shield-checkmark-outline"
          title={t('settings.privacy.title')}
          subtitle={t('settings.privacy.subtitle')}
          onPress={() => router.push('/settings/privacy')}
        />
        {isSignedIn && <DownloadDataRow />}
      </SettingsGroup>
      {isSignedIn && (
        <SettingsGroup title={t('settings.groups.account')}>
          <SignOutRow />
          <ListRow
            icon="trash-outline"
            color="danger"
            title={t('settings.deletion.title')}
            onPress={() => router.push('/settings/delete-account')}
          />
        </SettingsGroup>
      )}
      {SettingsAccessory && <SettingsAccessory />}
      {!!version && (
        <Text variant="caption" align="center">
          {t('settings.version', { version })}
        </Text>
      )}
    </Screen>
  );
}
