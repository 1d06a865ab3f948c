import { isRunComplete, scoreRun } from '@scoring/score-run';
import { useIsFocused } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { JudgingTrial } from '@/api/generated';
import { Column } from '@/components/layout';
import { SectionHeader } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { SPACING } from '@/constants/theme';
import { formatTrialName } from '@/features/common/trial-names';
import { useDocumentTitle } from '@/hooks/use-document-title';
import { useIsWide } from '@/hooks/use-is-wide';
import { CourseFiguresSheet } from '../course/course-figures-sheet';
import { SyncSheet } from '../sync-sheet';
import { getNextTrial } from '../trial-progress';
import { AssistantHeader } from './assistant-header';
import { ConfirmBar } from './confirm-bar';
import { OpenDogCard } from './open-dog-card';
import { usePadMetrics } from './pad-button';
import { getDraft, getLastStarter, getNextStarter } from './ring-state';
import { toRawRun } from './run-draft';
import { RunPad } from './run-pad';
import { StarterList } from './starter-list';
import { TrialComplete } from './trial-complete';
import { useRing } from './use-ring';
import { useRingPresence } from './use-ring-presence';

export function JudgeAssistant({ trial, trials }: { trial: JudgingTrial; trials: JudgingTrial[] }): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const { gap } = usePadMetrics();
  const ring = useRing(trial);
  const [openSheet, setOpenSheet] = useState<'starters' | 'course' | 'sync' | null>(null);
  const { openStarter } = ring;
  useRingPresence(trial.id, openStarter?.run === null ? openStarter.entryId : null);
  useDocumentTitle(formatTrialName(t, trial));

  const draft = openStarter && getDraft(ring.state, openStarter);
  const lastStarter = getLastStarter(trial.starters, openStarter);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <View
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }, isWide && styles.wideScreen]}
    >
      <View style={styles.pad}>
        {/* Scrolls only when the pad does not fit, and Confirm then stays in view. */}
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.padRow, styles.padContent, { gap, paddingVertical: gap }]}
        >
          <AssistantHeader
            trial={trial}
            onOpenCourse={() => setOpenSheet('course')}
            onOpenSync={() => setOpenSheet('sync')}
          />
          {openStarter && draft ? (
            <>
              <OpenDogCard
                trial={trial}
                starter={openStarter}
                nextStarter={getNextStarter(ring.state, trial.starters, openStarter.entryId)}
                onPress={() => setOpenSheet('starters')}
              />
              <RunPad
                trial={trial}
                draft={draft}
                isKeyboardEnabled={isFocused && openSheet === null}
                onAction={ring.edit}
                onConfirm={ring.confirmRun}
              />
            </>
          ) : (
            <TrialComplete
              trial={trial}
              nextTrial={getNextTrial(trial, trials)}
              onOpenList={() => setOpenSheet('starters')}
              onOpenCourse={() => setOpenSheet('course')}
            />
          )}
        </ScrollView>
        <View style={[styles.padRow, { paddingBottom: gap }]}>
          <ConfirmBar
            canConfirm={draft !== null && isRunComplete(scoreRun(toRawRun(draft), trial, trial.model))}
            onConfirm={ring.confirmRun}
            onOpenLastDog={lastStarter && (() => ring.open(lastStarter))}
          />
        </View>
      </View>
      {isWide && (
        <Column style={styles.aside}>
          <SectionHeader
            title={t('judging.list.title')}
            detail={t('sport.dogCount', { count: trial.starters.length })}
          />
          <StarterList trial={trial} ring={ring} />
          <Text variant="caption">{t('judging.pad.shortcuts')}</Text>
        </Column>
      )}
      {openSheet === 'starters' && (
        <Sheet title={t('judging.list.title')} isScrollable={false} onClose={closeSheet}>
          <StarterList trial={trial} ring={ring} onDone={closeSheet} />
        </Sheet>
      )}
      {openSheet === 'course' && <CourseFiguresSheet trial={trial} trials={trials} onClose={closeSheet} />}
      {openSheet === 'sync' && <SyncSheet onClose={closeSheet} />}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, flexDirection: 'row', justifyContent: 'center' },
  wideScreen: { gap: SPACING.lg, maxHeight: 900, marginVertical: SPACING.lg, paddingRight: SPACING.lg },
  pad: { flex: 3, maxWidth: 520 },
  padRow: { paddingHorizontal: SPACING.lg },
  padContent: { flexGrow: 1 },
  aside: { flex: 2, maxWidth: 400, paddingVertical: SPACING.md },
});
