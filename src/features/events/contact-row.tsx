import * as Linking from 'expo-linking';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '@/components/list-row';
import { showToast } from '@/lib/toast';
import { getContactUrl } from './contact-url';

/** Shows an organiser's free-text `contact`, and opens it when it is one email address, phone number or web address. */
export function ContactRow({ contact }: { contact: string }): ReactNode {
  const { t } = useTranslation();
  const url = getContactUrl(contact);

  function openContact(contactUrl: string): void {
    Linking.openURL(contactUrl).catch(() => showToast({ tone: 'danger', message: t('events.contactUnavailable') }));
  }
  return (
    <ListRow
      icon="chatbubble-ellipses"
      title={contact}
      subtitle={t('events.contact')}
      onPress={url ? () => openContact(url) : undefined}
    />
  );
}
