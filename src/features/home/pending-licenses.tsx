import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { HandlerDashboard } from '@/api/generated';
import { ListRow, RowGroup } from '@/components/list-row';
import { DogAvatar } from '@/features/common/dog-avatar';
import { LicenseStatusBadge } from '@/features/licenses/license-status-badge';

export function PendingLicenses({ dashboard: { dogs, pendingLicenses } }: { dashboard: HandlerDashboard }): ReactNode {
  const { t } = useTranslation();
  const rows = dogs.flatMap((dog) =>
    pendingLicenses
      .filter((license) => license.dogId === dog.id)
      .map((license) => (
        <ListRow
          key={license.id}
          leading={<DogAvatar name={dog.name} photoUrl={dog.photoUrl} />}
          title={t('home.handler.licenseFor', { dogName: dog.name })}
          subtitle={`${license.federationShortName} · ${license.seasonLabel}`}
          trailing={<LicenseStatusBadge license={{ status: 'pending', isRevoked: false }} />}
          onPress={() => router.push(`/dogs/${dog.id}?tab=licenses`)}
        />
      )),
  );
  return rows.length > 0 && <RowGroup>{rows}</RowGroup>;
}
