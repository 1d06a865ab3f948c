import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type DeletionBlockingClub, useCheckAccountDeletionQuery } from '@/api/generated';
import { Avatar } from '@/components/avatar';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { type IconName, IconTile } from '@/components/icon';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import type { Tone } from '@/constants/theme';
import { QueryView } from '@/features/common/query-view';
import { navigateBack } from '@/lib/navigate-back';
import { DownloadDataRow } from './account-rows';
import { SettingsGroup } from './settings-group';
import { useDeleteAccount } from './use-delete-account';

const CONSEQUENCES = [
  { key: 'erased', icon: 'trash-outline', tone: 'danger' },
  { key: 'withdrawn', icon: 'ticket-outline', tone: 'warning' },
  { key: 'kept', icon: 'trophy-outline', tone: 'info' },
] as const satisfies { key: string; icon: IconName; tone: Tone }[];

function BlockingClubs({ clubs }: { clubs: DeletionBlockingClub[] }): ReactNode {
  const { t } = useTranslation();
  const count = clubs.length;
  return (
    <>
      <Callout
        tone="warning"
        title={t('settings.deletion.blocked.title', { count })}
        message={t('settings.deletion.blocked.message')}
      />
      <RowGroup>
        {clubs.map(({ id, name }) => (
          <ListRow
            key={id}
            leading={<Avatar name={name} size={40} />}
            title={name}
            subtitle={t('settings.deletion.blocked.action')}
            onPress={() => router.push(`/clubs/${id}/staff`)}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DeletionReview({ onDeleted }: { onDeleted: () => void }): ReactNode {
  const { t } = useTranslation();
  const check = useCheckAccountDeletionQuery();
  const deletion = useDeleteAccount(onDeleted);
  const isAllowed = check.data?.blockingClubs.length === 0;
  return (
    <Screen
      eyebrow={t('settings.title')}
      title={t('settings.deletion.title')}
      onBack={() => navigateBack('/settings')}
      onRefresh={check.refetch}
      footer={
        <Button
          label={t('settings.deletion.action')}
          variant="danger"
          requiresConnection
          isDisabled={!isAllowed}
          isLoading={deletion.isRunning}
          onPress={deletion.run}
        />
      }
    >
      <QueryView query={check} skeleton="rows">
        {({ blockingClubs }) => (
          <>
            {blockingClubs.length > 0 && <BlockingClubs clubs={blockingClubs} />}
            <SettingsGroup title={t('settings.deletion.consequencesTitle')}>
              {CONSEQUENCES.map(({ key, icon, tone }) => (
                <ListRow
                  key={key}
                  leading={<IconTile name={icon} tone={tone} />}
                  title={t(`settings.deletion.consequences.${key}.title`)}
                  subtitle={t(`settings.deletion.consequences.${key}.text`)}
                />
              ))}
            </SettingsGroup>
            <SettingsGroup title={t('settings.deletion.beforeTitle')}>
              <DownloadDataRow />
            </SettingsGroup>
          </>
        )}
      </QueryView>
      {deletion.reauthenticationSheet}
    </Screen>
  );
}
