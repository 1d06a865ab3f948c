import type { ReactNode } from 'react';
import { useDiscardConfirmation } from '@/hooks/use-discard-guard';
import { ModalFrame, type ModalFrameProps } from './modal-frame';
import { OverlayHost } from './overlay-host';

interface SheetProps extends ModalFrameProps {
  /** Asks before closing, so that typed text is not lost. */
  hasChanges?: boolean;
}

/** Open while mounted: render it conditionally, so that its state resets each time. */
export function Sheet({ hasChanges = false, onClose, ...frameProps }: SheetProps): ReactNode {
  const confirmDiscard = useDiscardConfirmation();

  async function closeSheet(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }
  return <ModalFrame {...frameProps} onClose={closeSheet} overlay={<OverlayHost />} />;
}
