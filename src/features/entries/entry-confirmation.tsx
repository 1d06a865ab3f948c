import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { EnteredEvent, OwnParticipant } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { Card, MetadataStrip } from '@/components/card';
import { Icon } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Screen } from '@/components/screen';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { Text } from '@/components/text';
import { DogAvatar } from '@/features/common/dog-avatar';
import { useFormat } from '@/hooks/use-format';
import { openTab } from '@/lib/open-tab';
import { EntryList } from './entry-list';
import { WarningCallouts } from './warning-callouts';

interface EntryConfirmationProps extends ScreenFrameProps {
  event: EnteredEvent;
  receipt: OwnParticipant;
  onEnterAnotherDog: () => void;
}

export function EntryConfirmation({
  event,
  receipt: { dog, entries },
  onEnterAnotherDog,
  ...frameProps
}: EntryConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const waitlistedCount = entries.filter((entry) => entry.waitlistPosition !== null).length;
  const footer = (
    <>
      <Button label={t('entries.confirmation.seeEntries')} onPress={() => openTab('/entries')} />
      <Button
        label={t('entries.confirmation.enterAnotherDog')}
        variant="text"
        size="small"
        icon="add"
        onPress={onEnterAnotherDog}
      />
    </>
  );
  return (
    <Screen {...frameProps} footer={footer}>
      <Card tone="success">
        <Row gap="md">
          <Icon name="checkmark-circle" size={44} color="success" />
          <Column fill gap="none">
            <Text variant="heading" color="success" role="heading" aria-level={2}>
              {t('entries.confirmation.title', { name: dog.name })}
            </Text>
            <Text variant="caption" color="success">
              {t('entries.confirmation.message')}
            </Text>
          </Column>
        </Row>
      </Card>
      <Card>
        <Row gap="md">
          <DogAvatar name={dog.name} photoUrl={dog.photoUrl} size={40} />
          <Column fill gap="none">
            <Text variant="headline">{dog.name}</Text>
            <Text variant="caption">{t(`sport.sizeCategory.${dog.sizeCategory}`)}</Text>
          </Column>
        </Row>
        <EntryList entries={entries} />
        <MetadataStrip
          icon="time-outline"
          label={t('entries.list.withdrawUntil', { time: format.date(event.entryCloseLocal, 'dateTime') })}
        />
      </Card>
      <WarningCallouts dog={dog} federation={event.federation} entries={entries} />
      {waitlistedCount > 0 && (
        <Callout
          tone="warning"
          icon="hourglass"
          message={t('entries.confirmation.waitlisted', { count: waitlistedCount })}
        />
      )}
    </Screen>
  );
}
