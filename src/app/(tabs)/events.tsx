import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import type { CatalogueParams } from '@/features/events/catalogue-params';
import { CatalogueScreen } from '@/features/events/catalogue-screen';

export default function EventsRoute(): ReactNode {
  const linkParams = useLocalSearchParams();
  // Unlike `router.setParams`, this targets the catalogue even when a debounced search fires after leaving it.
  const navigation = useNavigation<{ setParams: (changes: CatalogueParams) => void }>();
  return <CatalogueScreen linkParams={linkParams} onChange={(changes) => navigation.setParams(changes)} />;
}
