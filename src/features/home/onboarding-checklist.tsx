import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { OwnDog } from '@/api/generated';
import { Card } from '@/components/card';
import { Icon, type IconName, IconTile } from '@/components/icon';
import { Column } from '@/components/layout';
import { ListRow, RowGroup } from '@/components/list-row';
import { Mascot } from '@/components/mascot';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/use-profile';

interface Step {
  name: 'dog' | 'vaccination' | 'license' | 'entry';
  icon: IconName;
  isDone: boolean;
  /** Undefined until the step's prerequisite, a dog, exists. */
  href: Href | undefined;
}

function listSteps(dogs: OwnDog[]): Step[] {
  const [dog] = dogs;
  return [
    { name: 'dog', icon: 'paw', isDone: dog !== undefined, href: '/dogs/new' },
    {
      name: 'vaccination',
      icon: 'medkit',
      isDone: dogs.some(({ vaccinationEndDate }) => vaccinationEndDate !== null),
      href: dog && `/dogs/${dog.id}/health-record`,
    },
    {
      name: 'license',
      icon: 'ribbon',
      isDone: dogs.some(({ licenseStatus }) => licenseStatus !== 'none'),
      href: dog && `/licenses/request?dogId=${dog.id}`,
    },
    { name: 'entry', icon: 'ticket', isDone: false, href: '/events' },
  ];
}

/** The steps from a new account to its first entry. */
export function OnboardingChecklist({ dogs }: { dogs: OwnDog[] }): ReactNode {
  const { t } = useTranslation();
  const hasMembership = (useProfile()?.memberships.length ?? 0) > 0;
  const steps = listSteps(dogs);
  const nextStep = steps.find((step) => !step.isDone);
  return (
    <>
      <Card>
        <Column gap="xs" align="center">
          <Mascot width={180} />
          <Text variant="heading" role="heading" aria-level={2} align="center">
            {t('home.checklist.title')}
          </Text>
        </Column>
        <Column gap="none">
          {steps.map(({ name, icon, isDone, href }) => (
            <ListRow
              key={name}
              leading={
                <IconTile name={icon} tone={isDone ? 'success' : name === nextStep?.name ? 'primary' : 'neutral'} />
              }
              title={t(`home.checklist.${name}.title`)}
              subtitle={isDone ? t('common.done') : t(`home.checklist.${name}.hint`)}
              trailing={isDone && <Icon name="checkmark-circle" size={24} color="success" />}
              onPress={href && !isDone ? () => router.navigate(href) : undefined}
            />
          ))}
        </Column>
      </Card>
      {!hasMembership && (
        <RowGroup>
          <ListRow
            leading={<IconTile name="briefcase" tone="info" />}
            title={t('home.checklist.club.title')}
            subtitle={t('home.checklist.club.hint')}
            onPress={() => router.push('/clubs/new')}
          />
        </RowGroup>
      )}
    </>
  );
}
