import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/button';
import type { IconName } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { useIsWide } from '@/hooks/use-is-wide';

interface HeaderActionProps extends Pick<
  ButtonProps,
  'label' | 'variant' | 'onPress' | 'isDisabled' | 'requiresConnection'
> {
  icon: IconName;
}

/** An action in a screen's header: a labelled button on a wide screen, and its icon alone on a phone. */
export function HeaderAction({ variant = 'secondary', ...props }: HeaderActionProps): ReactNode {
  return useIsWide() ? <Button {...props} variant={variant} size="small" /> : <IconButton {...props} />;
}
