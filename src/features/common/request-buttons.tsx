import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/button';
import { Row } from '@/components/layout';

/** The two answers at the foot of a request's or an invitation's card. */
export function RequestButtons({ decline, accept }: { decline: ButtonProps; accept: ButtonProps }): ReactNode {
  return (
    <Row justify="flex-end" wrap>
      <Button variant="quiet" size="small" requiresConnection {...decline} />
      <Button icon="checkmark" size="small" requiresConnection {...accept} />
    </Row>
  );
}
