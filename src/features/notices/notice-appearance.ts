import type { NoticeGroup } from '@/api/generated';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';

export const NOTICE_APPEARANCE: Record<NoticeGroup, { icon: IconName; tone: Tone }> = {
  entries: { icon: 'ticket-outline', tone: 'primary' },
  events: { icon: 'megaphone-outline', tone: 'info' },
  competition: { icon: 'trophy-outline', tone: 'success' },
  licenses: { icon: 'ribbon-outline', tone: 'info' },
  organisation: { icon: 'people-outline', tone: 'primary' },
  reminders: { icon: 'alarm-outline', tone: 'warning' },
  security: { icon: 'shield-checkmark-outline', tone: 'success' },
};
