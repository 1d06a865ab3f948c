import type { TFunction } from 'i18next';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/chip';
import { Icon, type IconName } from '@/components/icon';
import { Column } from '@/components/layout';
import type { Option } from '@/components/option';
import { OptionSheet } from '@/components/option-sheet';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { RADII, SPACING } from '@/constants/theme';
import { type Role, useActiveRole, useRoles } from '@/hooks/use-roles';
import { useTheme } from '@/hooks/use-theme';
import { roleSelected } from '@/store/account-slice';
import { useAppDispatch } from '@/store/hooks';
import { useOpenPath } from './use-open-path';

const ROLE_ICONS: Record<Role['kind'], IconName> = {
  visitor: 'person',
  handler: 'paw',
  club: 'briefcase',
  judge: 'stopwatch',
  officer: 'ribbon',
};

function toRoleOption(t: TFunction, { key, kind, membership }: Role): Option<string> {
  const roleName = kind === 'judge' ? 'judge' : (membership?.role ?? 'handler');
  return { value: key, label: t(`sport.role.${roleName}`), description: membership?.orgName, icon: ROLE_ICONS[kind] };
}

/** Renders its trigger only for a user with several roles. */
function RoleSwitcher({
  renderTrigger,
}: {
  renderTrigger: (option: Option<string>, openSheet: () => void) => ReactNode;
}): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const roles = useRoles();
  const activeRole = useActiveRole();
  const openPath = useOpenPath();
  const [isOpen, setIsOpen] = useState(false);

  function selectRole(roleKey: string): void {
    dispatch(roleSelected(roleKey));
    openPath('/');
  }

  return (
    roles.length > 1 && (
      <>
        {renderTrigger(toRoleOption(t, activeRole), () => setIsOpen(true))}
        {isOpen && (
          <OptionSheet
            title={t('navigation.switchRole')}
            options={roles.map((role) => toRoleOption(t, role))}
            value={activeRole.key}
            onChange={selectRole}
            onClose={() => setIsOpen(false)}
          />
        )}
      </>
    )
  );
}

export function RoleSwitcherChip(): ReactNode {
  const { t } = useTranslation();
  return (
    <RoleSwitcher
      renderTrigger={({ label }, openSheet) => (
        <Chip
          icon="swap-horizontal"
          trailingIcon="chevron-down"
          label={label}
          aria-label={t('navigation.currentRole', { role: label })}
          onPress={openSheet}
        />
      )}
    />
  );
}

export function SidebarRoleSwitcher(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <RoleSwitcher
      renderTrigger={({ label, description, icon = 'paw' }, openSheet) => (
        <Touchable
          aria-label={t('navigation.currentRole', { role: label })}
          onPress={openSheet}
          style={[styles.trigger, { backgroundColor: colors.surfaceMuted }]}
        >
          <Icon name={icon} color="primary" />
          <Column fill gap="none">
            <Text variant="captionStrong" numberOfLines={2}>
              {description ?? label}
            </Text>
            {!!description && <Text variant="caption">{label}</Text>}
          </Column>
          <Icon name="chevron-down" size={16} color="textSecondary" />
        </Touchable>
      )}
    />
  );
}

const styles = StyleSheet.create({
  trigger: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingHorizontal: 14,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.md,
  },
});
