import type { ClubWorkspace } from '@/api/generated';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';

export const AFFILIATION_APPEARANCES: Record<ClubWorkspace['affiliationStatus'], { tone: Tone; icon: IconName }> = {
  none: { tone: 'info', icon: 'ribbon-outline' },
  pending: { tone: 'warning', icon: 'hourglass' },
  affiliated: { tone: 'success', icon: 'ribbon' },
  rejected: { tone: 'danger', icon: 'close-circle' },
};
