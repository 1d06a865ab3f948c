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

function getStorageKey(userId: string): string {
  return `salto.passkey-offer.${userId}`;
}

/** A storage failure only makes the offer appear again. */
function recordAnswer(userId: string): void {
  AsyncStorage.setItem(getStorageKey(userId), 'answered').catch(() => undefined);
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

/** Offers a passkey to a user who has none, and who therefore signed in with a code, until they add one or decline. */
export function PasskeyOffer(): ReactNode {
  const userId = useProfile()?.id;
  const { data: passkeys } = useListPasskeysQuery(undefined, { skip: !userId || !isPasskeySupported() });
  const passkeyCount = passkeys?.items.length;
  const [isUnanswered, setIsUnanswered] = useState(false);

  useEffect(() => {
    if (!userId || passkeyCount === undefined) return;
    if (passkeyCount > 0) recordAnswer(userId);
    AsyncStorage.getItem(getStorageKey(userId)).then(
      (answer) => setIsUnanswered(answer === null),
      () => setIsUnanswered(false),
    );
  }, [passkeyCount, userId]);

  if (!userId || passkeyCount !== 0 || !isUnanswered) return null;
  return (
    <OfferCard
      onDismiss={() => {
        recordAnswer(userId);
        setIsUnanswered(false);
      }}
    />
  );
}
