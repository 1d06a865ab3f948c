import type { ReactNode } from 'react';
import { useListEventsQuery } from '@/api/generated';
import { ListRow } from '@/components/list-row';
import { SettingsGroup } from '@/features/settings/settings-group';
import { useProfile } from '@/hooks/use-profile';
import { FakePushGateway } from './fake-push-gateway';

export const fakePushGateway = new FakePushGateway();

/** Rows that make the fake gateway emit a message about the catalogue's first event. */
export function PushTrigger(): ReactNode {
  const profile = useProfile();
  const event = useListEventsQuery({ limit: 1 }).data?.items[0];
  if (!profile || !event) return null;
  return (
    <SettingsGroup title="Fake push gateway">
      <ListRow
        icon="list-outline"
        title="Send a start list message"
        onPress={() => fakePushGateway.emitMessage('startList', event)}
      />
      <ListRow
        icon="close-circle-outline"
        title="Send a cancellation message"
        onPress={() => fakePushGateway.emitMessage('cancellation', event)}
      />
    </SettingsGroup>
  );
}
