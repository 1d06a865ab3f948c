import AsyncStorage from '@react-native-async-storage/async-storage';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useListPasskeysQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { useProfile } from '@/hooks/use-profile';
import { isPasskeySupported } from './authenticator';
import { useAddPasskey } from './use-add-passkey';

/** Holds the id of the last user who saw the offer on this device. */
const STORAGE_KEY = 'salto.passkey-offer';

/** Returns whether this device has not yet offered a passkey to `userId`, and records that it now has. */
async function claimOffer(userId: string): Promise<boolean> {
  if ((await AsyncStorage.getItem(STORAGE_KEY)) === userId) return false;
  await AsyncStorage.setItem(STORAGE_KEY, userId);
  return true;
}

function OfferCard({ onDismiss }: { onDismiss: () => void }): ReactNode {
  const { t } = useTranslation();
  const addPasskey = useAddPasskey();
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <IconTile name="finger-print" />
        <Column fill gap="none">
          <Text variant="headline">{t('passkeys.offer.title')}</Text>
          <Text variant="caption">{t('passkeys.explanation')}</Text>
        </Column>
      </Row>
      <Row wrap justify="flex-end">
        <Button label={t('passkeys.offer.dismiss')} variant="quiet" size="small" onPress={onDismiss} />
        <Button
          label={t('passkeys.offer.accept')}
          variant="tonal"
          size="small"
          requiresConnection
          isLoading={addPasskey.isRunning}
          onPress={addPasskey.run}
        />
      </Row>
      {addPasskey.reauthenticationSheet}
    </Card>
  );
}

/** Offers a passkey once to a user who has none, and who therefore signed in with a code. */
export function PasskeyOffer(): ReactNode {
  const userId = useProfile()?.id;
  const { data: passkeys } = useListPasskeysQuery(undefined, { skip: !userId || !isPasskeySupported() });
  const hasNoPasskey = passkeys?.items.length === 0;
  const [offeredUserId, setOfferedUserId] = useState<string | null>(null);

  useEffect(() => {
    if (!userId || !hasNoPasskey) return;
    claimOffer(userId).then(
      (isFirstOffer) => isFirstOffer && setOfferedUserId(userId),
      // Without storage the offer would repeat at each launch, so it is skipped.
      () => setOfferedUserId(null),
    );
  }, [hasNoPasskey, userId]);

  return hasNoPasskey && offeredUserId === userId && <OfferCard onDismiss={() => setOfferedUserId(null)} />;
}
