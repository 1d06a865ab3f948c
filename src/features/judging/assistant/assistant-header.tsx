import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JudgingTrial } from '@/api/generated';
import { Icon } from '@/components/icon';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import { Touchable } from '@/components/touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { navigateBack } from '@/lib/navigate-back';
import { formatCourseTimes } from '../run-text';
import { SyncStatus } from '../sync-status';
import { PadText } from './pad-button';

interface AssistantHeaderProps {
  trial: JudgingTrial;
  onOpenCourse: () => void;
  onOpenSync: () => void;
}

export function AssistantHeader({ trial, onOpenCourse, onOpenSync }: AssistantHeaderProps): ReactNode {
  const { t } = useTranslation();
  const trialName = formatTrialName(t, trial);
  const hasCourseTimes = trial.sctSeconds !== null;
  const courseText = hasCourseTimes ? formatCourseTimes(t, trial) : t('judging.course.prompt');
  return (
    <Row>
      <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigateBack('/judging')} />
      <View role="heading" style={styles.heading}>
        <Touchable
          aria-label={`${trialName}, ${courseText}, ${t('judging.course.title')}`}
          onPress={onOpenCourse}
          style={styles.titles}
        >
          <PadText variant="bodyStrong" numberOfLines={1}>
            {trialName}
          </PadText>
          <Row gap="xs">
            <PadText
              variant={hasCourseTimes ? 'caption' : 'captionStrong'}
              color={hasCourseTimes ? 'textSecondary' : 'primary'}
              numberOfLines={1}
              style={styles.courseText}
            >
              {courseText}
            </PadText>
            <Icon name="pencil" size={13} color="primary" />
          </Row>
        </Touchable>
      </View>
      <SyncStatus onPress={onOpenSync} />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1 },
  titles: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  courseText: { flexShrink: 1 },
});
