import type { HealthRecordType } from '@/api/generated';
import type { IconName } from '@/components/icon';
import type { Tone } from '@/constants/theme';

export const HEALTH_RECORD_TYPES: readonly HealthRecordType[] = ['vaccination', 'vet_check', 'other'];

export const HEALTH_RECORD_ICONS: Record<HealthRecordType, { name: IconName; tone: Tone }> = {
  vaccination: { name: 'medkit', tone: 'primary' },
  vet_check: { name: 'pulse', tone: 'info' },
  other: { name: 'document-text', tone: 'neutral' },
};
