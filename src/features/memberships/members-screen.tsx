import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Member, MemberList, MembershipRole, OwnMembership } from '@/api/generated';
import { Avatar } from '@/components/avatar';
import { Badge } from '@/components/badge';
import { Button } from '@/components/button';
import { CardSegment } from '@/components/card-segment';
import { Icon, IconTile } from '@/components/icon';
import { Column } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { ListScreen } from '@/components/list-screen';
import { Section, SectionHeader } from '@/components/section';
import { SPACING, type Tone } from '@/constants/theme';
import { getQueryData, type QueryResult, QueryView } from '@/features/common/query-view';
import { useIsWide } from '@/hooks/use-is-wide';
import { useProfile } from '@/hooks/use-profile';
import { InviteSheet } from './invite-sheet';
import { MemberSheet } from './member-sheet';
import { CLUB_ROLES, getRoleOption } from './role-options';

const ROLE_TONES: Record<MembershipRole, Tone> = {
  admin: 'primary',
  staff: 'info',
  judge: 'success',
  officer: 'primary',
};

function isManager(role: MembershipRole | undefined): boolean {
  return role === 'admin' || role === 'officer';
}

function MemberRow({ member, isOwn, onPress }: { member: Member; isOwn: boolean; onPress?: () => void }): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const name = member.name ?? member.email ?? '';
  const roleName = t(`sport.role.${member.role}`);
  const email = member.status === 'active' ? (member.email ?? undefined) : undefined;
  return (
    <ListRow
      leading={
        member.status === 'invited' ? <IconTile name="mail-outline" tone="neutral" /> : <Avatar name={name} size={40} />
      }
      title={isOwn ? t('clubs.members.ownName', { name }) : name}
      subtitle={isWide ? email : roleName}
      trailing={
        isWide && (
          <>
            <Badge label={roleName} tone={ROLE_TONES[member.role]} />
            {onPress && <Icon name="chevron-forward" size={18} color="textSecondary" />}
          </>
        )
      }
      onPress={onPress}
    />
  );
}

function RoleGuide({ roles }: { roles: MembershipRole[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('clubs.members.roleGuide')}>
      <RowGroup>
        {roles.map((role) => {
          const { label, description, icon } = getRoleOption(t, role);
          return (
            <ListRow
              key={role}
              leading={<IconTile name={icon} tone={ROLE_TONES[role]} />}
              title={label}
              subtitle={description}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

interface MembersScreenProps extends Pick<OwnMembership, 'orgId' | 'orgType'> {
  query: QueryResult<MemberList>;
}

/** A club's staff or a federation's officers, with their open invitations. */
export function MembersScreen({ orgId, orgType, query }: MembersScreenProps): ReactNode {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const ownMembership = useProfile()?.memberships.find((membership) => membership.orgId === orgId);
  const [isInviting, setIsInviting] = useState(false);
  const [openMemberId, setOpenMemberId] = useState<string | null>(null);

  const canManage = isManager(ownMembership?.role);
  const members = getQueryData(query)?.items ?? [];
  const activeMembers = members.filter(({ status }) => status === 'active');
  const invitations = members.filter(({ status }) => status === 'invited');
  const managers = activeMembers.filter(({ role }) => isManager(role));
  const openMember = members.find(({ id }) => id === openMemberId);

  function renderMember(member: Member): ReactNode {
    const isOwn = member.id === ownMembership?.id;
    const isInvited = member.status === 'invited';
    const group = isInvited ? invitations : activeMembers;
    const isFirst = member === group[0];
    return (
      <Column style={isFirst && isInvited && styles.laterSection}>
        {isFirst &&
          (isInvited ? (
            <SectionHeader title={t('clubs.members.invited')} detail={t('clubs.members.awaitingReply')} />
          ) : (
            <SectionHeader
              title={t('clubs.members.active')}
              detail={t('clubs.members.personCount', { count: activeMembers.length })}
            />
          ))}
        <CardSegment isFirst={isFirst} isLast={member === group.at(-1)}>
          <MemberRow
            member={member}
            isOwn={isOwn}
            onPress={canManage || isOwn ? () => setOpenMemberId(member.id) : undefined}
          />
        </CardSegment>
      </Column>
    );
  }

  const roleGuide = members.length > 0 && <RoleGuide roles={orgType === 'club' ? CLUB_ROLES : ['officer']} />;
  const inviteButton = canManage && (
    <Button
      label={t(`clubs.members.invite.${orgType}`)}
      icon="person-add"
      size={isWide ? 'small' : 'regular'}
      requiresConnection
      onPress={() => setIsInviting(true)}
    />
  );
  return (
    <>
      <ListScreen
        width="wide"
        eyebrow={ownMembership?.orgName}
        title={t(`clubs.members.title.${orgType}`)}
        actions={isWide && inviteButton}
        footer={!isWide && inviteButton}
        onRefresh={query.refetch}
        items={[...activeMembers, ...invitations]}
        itemGap="none"
        getItemKey={({ id }) => id}
        renderItem={renderMember}
        placeholder={
          <QueryView query={query} skeleton="rows">
            {() => null}
          </QueryView>
        }
        listFooter={!isWide && <View style={styles.laterSection}>{roleGuide}</View>}
        aside={isWide && roleGuide}
      />
      {ownMembership && isInviting && (
        <InviteSheet ownMembership={ownMembership} onClose={() => setIsInviting(false)} />
      )}
      {ownMembership && openMember && (
        <MemberSheet
          member={openMember}
          ownMembership={ownMembership}
          isLastManager={managers.length === 1 && managers.includes(openMember)}
          onClose={() => setOpenMemberId(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ laterSection: { paddingTop: SPACING.lg } });
