import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useGetManagedEventQuery } from '@/api/generated';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { SegmentedControl } from '@/components/segmented-control';
import { getQueryData } from '@/features/common/query-view';
import { useFormat } from '@/hooks/use-format';
import { useIsWide } from '@/hooks/use-is-wide';
import { navigateBack } from '@/lib/navigate-back';

const WORKSPACE_TABS = ['overview', 'entries', 'start-lists', 'results'] as const;
type WorkspaceTab = (typeof WORKSPACE_TABS)[number];

export function openWorkspaceTab(eventId: string, tab: WorkspaceTab): void {
  router.replace(tab === 'overview' ? `/events/${eventId}/manage` : `/events/${eventId}/manage/${tab}`);
}

/** Returns the header and the tabs that every screen of an event's workspace passes to its `Screen`. */
export function useWorkspaceFrame(eventId: string, tab: WorkspaceTab): ScreenFrameProps {
  const { t } = useTranslation();
  const format = useFormat();
  const isWide = useIsWide();
  const event = getQueryData(useGetManagedEventQuery({ id: eventId }));
  const options = WORKSPACE_TABS.map((value) => ({ value, label: t(`eventEditor.tabs.${value}`) }));

  return {
    width: 'wide',
    eyebrow: event && isWide ? `${event.title} · ${format.dateRange(event.startDate, event.endDate)}` : event?.title,
    title: t(`eventEditor.titles.${tab}`),
    onBack: () => navigateBack('/club'),
    toolbar: (
      <View style={styles.tabs}>
        <SegmentedControl
          options={options}
          value={tab}
          onChange={(nextTab) => nextTab !== tab && openWorkspaceTab(eventId, nextTab)}
        />
      </View>
    ),
  };
}

const styles = StyleSheet.create({ tabs: { maxWidth: 560 } });
