import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/icon-button';
import { Row } from '@/components/layout';
import type { ScreenFrameProps } from '@/components/screen-frame';
import { useRoleTabs } from '@/features/navigation/destinations';
import { useIsWide } from '@/hooks/use-is-wide';
import { navigateBack } from '@/lib/navigate-back';

/** The header of every state of the screen. It has a back button when neither a tab nor the sidebar leads here. */
export function useRankingsFrame(): ScreenFrameProps {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const hasOwnTab = useRoleTabs().includes('rankings');
  return {
    eyebrow: t('sport.season'),
    title: t('rankings.title'),
    topBar: !isWide && !hasOwnTab && (
      <Row>
        <IconButton icon="chevron-back" label={t('common.back')} onPress={() => navigateBack()} />
      </Row>
    ),
  };
}
