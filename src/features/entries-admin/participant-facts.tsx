import { formatMicrochip } from '@domain/format-microchip';
import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReviewParticipant } from '@/api/generated';
import { ListRow, RowGroup } from '@/components/list-row';
import { formatHandlerName } from '@/features/common/handler-name';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';

/** The contact and the records that an organiser checks. */
export function ParticipantFacts({ participant }: { participant: ReviewParticipant }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { dog, owner, handlerName, license, vaccinationEndDate } = participant;
  const { email } = owner;
  const openMail = useAction((address: string) => Linking.openURL(`mailto:${address}`));
  const licenseDetails = license
    ? [
        t(license.isApproved ? 'entriesAdmin.facts.licenseApproved' : 'entries.warning.license_pending.title'),
        license.number,
        license.level && t('sport.levelNumber', { level: license.level }),
      ]
    : [t('entries.warning.license_missing.title')];

  return (
    <RowGroup>
      <ListRow
        icon="mail-outline"
        title={formatHandlerName(t, owner.name)}
        subtitle={email ?? undefined}
        onPress={email === null ? undefined : () => openMail.run(email)}
      />
      {handlerName !== null && (
        <ListRow icon="person-outline" title={t('entries.details.handlerName')} subtitle={handlerName} />
      )}
      <ListRow
        icon="ribbon-outline"
        title={t('entriesAdmin.facts.license')}
        subtitle={licenseDetails.filter(Boolean).join(' · ')}
      />
      <ListRow
        icon="medkit-outline"
        title={t('entriesAdmin.facts.vaccination')}
        subtitle={
          vaccinationEndDate === null
            ? t('entries.warning.vaccination_missing.title')
            : t('entriesAdmin.facts.validUntil', { date: format.date(vaccinationEndDate) })
        }
      />
      {dog.microchip !== null && (
        <ListRow
          icon="barcode-outline"
          title={t('entriesAdmin.facts.microchip')}
          subtitle={formatMicrochip(dog.microchip)}
        />
      )}
    </RowGroup>
  );
}
