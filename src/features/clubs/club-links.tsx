import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ClubWorkspace } from '@/api/generated';
import { Card } from '@/components/card';
import { type IconName, IconTile } from '@/components/icon';
import { Row } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Text } from '@/components/text';
import { SPACING, type Tone } from '@/constants/theme';
import { useIsWide } from '@/hooks/use-is-wide';
import { useOrganisationRole } from '@/hooks/use-roles';
import { AFFILIATION_APPEARANCES } from './affiliation-status';

interface ClubLink {
  title: string;
  subtitle: string;
  icon: IconName;
  tone: Tone;
  onPress: () => void;
}

/** The links to a club's staff, affiliation and profile: rows on a wide screen, tiles on a phone. */
export function ClubLinks({ club }: { club: ClubWorkspace }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isAdmin = useOrganisationRole(club.id) === 'admin';

  const links: ClubLink[] = [
    {
      title: t('clubs.members.title.club'),
      subtitle: t('clubs.members.personCount', { count: club.memberCount }),
      icon: 'people',
      tone: 'info',
      onPress: () => router.push(`/clubs/${club.id}/staff`),
    },
    {
      title: t('clubs.affiliation.title'),
      subtitle:
        (club.affiliationStatus === 'affiliated' && club.federation?.name) ||
        t(`clubs.affiliation.status.${club.affiliationStatus}`),
      ...AFFILIATION_APPEARANCES[club.affiliationStatus],
      onPress: () => router.push(`/clubs/${club.id}/affiliation`),
    },
    {
      title: t('clubs.profile'),
      subtitle: t('clubs.profileSummary'),
      icon: 'id-card',
      tone: 'primary',
      onPress: () => router.push(isAdmin ? `/clubs/${club.id}/profile` : `/clubs/${club.id}`),
    },
  ];

  if (isWide) {
    return (
      <RowGroup>
        {links.map(({ icon, tone, ...link }) => (
          <ListRow key={link.title} {...link} leading={<IconTile name={icon} tone={tone} />} />
        ))}
      </RowGroup>
    );
  }
  return (
    <Row align="stretch">
      {links.map(({ title, icon, tone, onPress }) => (
        <Card key={title} onPress={onPress} style={styles.tile}>
          <IconTile name={icon} tone={tone} />
          <Text variant="captionStrong" align="center">
            {title}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingVertical: SPACING.md, paddingHorizontal: SPACING.xs },
});
