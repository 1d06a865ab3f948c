import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { type Passkey, useDeletePasskeyMutation, useListPasskeysQuery } from '@/api/generated';
import { Button } from '@/components/button';
import { Callout } from '@/components/callout';
import { EmptyState } from '@/components/empty-state';
import { IconTile } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { ListRow, RowGroup } from '@/components/list-row';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { QueryView } from '@/features/common/query-view';
import { useAction } from '@/features/common/use-action';
import { useFormat } from '@/hooks/use-format';
import { requestConfirmation } from '@/lib/confirmation';
import { navigateBack } from '@/lib/navigate-back';
import { showToast } from '@/lib/toast';
import { isPasskeySupported } from './authenticator';
import { useAddPasskey } from './use-add-passkey';

function PasskeyRow({ passkey: { id, name, createdAt, lastUsedAt } }: { passkey: Passkey }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const [deletePasskey] = useDeletePasskeyMutation();
  const removal = useAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t('passkeys.remove.title'),
      message: t('passkeys.remove.message', { name }),
      confirmLabel: t('passkeys.remove.confirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deletePasskey({ id }).unwrap();
    showToast({ message: t('passkeys.remove.done') });
  });
  const usage = lastUsedAt ? t('passkeys.lastUsed', { date: format.date(lastUsedAt) }) : t('passkeys.neverUsed');
  return (
    <ListRow
      leading={<IconTile name="finger-print" />}
      title={name}
      subtitle={`${t('passkeys.addedOn', { date: format.date(createdAt) })}\n${usage}`}
      trailing={
        <IconButton
          icon="trash-outline"
          variant="flat"
          color="danger"
          label={t('passkeys.remove.label', { name })}
          requiresConnection
          onPress={removal.run}
        />
      }
    />
  );
}

export function PasskeysScreen(): ReactNode {
  const { t } = useTranslation();
  const passkeys = useListPasskeysQuery();
  const addPasskey = useAddPasskey();
  const isSupported = isPasskeySupported();
  return (
    <Screen
      eyebrow={t('settings.title')}
      title={t('passkeys.title')}
      onBack={() => navigateBack('/settings')}
      onRefresh={passkeys.refetch}
      footer={
        isSupported && (
          <Button
            label={t('passkeys.add')}
            icon="add"
            requiresConnection
            isLoading={addPasskey.isRunning}
            onPress={addPasskey.run}
          />
        )
      }
    >
      <QueryView query={passkeys} skeleton="rows">
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="finger-print" title={t('passkeys.empty')} message={t('passkeys.explanation')} />
          ) : (
            <>
              <Text color="textSecondary">{t('passkeys.explanation')}</Text>
              <RowGroup>
                {items.map((passkey) => (
                  <PasskeyRow key={passkey.id} passkey={passkey} />
                ))}
              </RowGroup>
            </>
          )
        }
      </QueryView>
      <Callout icon="mail-outline" message={isSupported ? t('passkeys.codeRemains') : t('passkeys.unsupported')} />
      {addPasskey.reauthenticationSheet}
    </Screen>
  );
}
