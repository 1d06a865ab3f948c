import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import { type QueryResult, QueryView } from '@/features/common/query-view';
import { useRefetchOnReturn } from '@/features/common/use-refetch-on-return';
import { RoleSwitcherChip } from '@/features/navigation/role-switcher';
import { NoticesButton } from '@/features/notices/notices-button';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { useNow } from '@/hooks/use-now';
import { useProfile } from '@/hooks/use-profile';
import { useRoles } from '@/hooks/use-roles';

function getDayPeriod(now: Date): 'morning' | 'afternoon' | 'evening' {
  const hour = now.getHours();
  if (hour < 5 || hour >= 20) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

interface HomeFrameProps<Data> {
  query: QueryResult<Data>;
  subtitle?: string;
  children: (data: Data) => ReactNode;
}

/** The greeting, role switcher and notices that every role's Home shares. */
export function HomeFrame<Data>({ query, subtitle, children }: HomeFrameProps<Data>): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const now = useNow();
  const isWide = useIsWide();
  const hasRoleSwitcher = useRoles().length > 1 && !isWide;
  const firstName = useProfile()?.name?.split(' ')[0] ?? '';
  useRefetchOnReturn(query.refetch);

  return (
    <Screen
      width="wide"
      eyebrow={format.date(now, 'weekdayDayMonth')}
      title={t(`home.greeting.${getDayPeriod(now)}`, { name: firstName })}
      subtitle={subtitle}
      topBar={
        hasRoleSwitcher && (
          <Row>
            <Column fill align="flex-start">
              <RoleSwitcherChip />
            </Column>
            <NoticesButton />
          </Row>
        )
      }
      actions={!hasRoleSwitcher && <NoticesButton />}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
