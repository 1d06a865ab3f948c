import type { ReactNode } from 'react';
import { Screen } from '@/components/screen';
import { AccessRefusal } from '@/features/common/query-view';

export default function NotFoundRoute(): ReactNode {
  return (
    <Screen>
      <AccessRefusal reason="notFound" />
    </Screen>
  );
}
