import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Notice } from '@/api/generated';
import { Badge } from '@/components/badge';
import { IconTile } from '@/components/icon';
import { Column, Row } from '@/components/layout';
import { Text } from '@/components/text';
import { Touchable } from '@/components/touchable';
import { SPACING } from '@/constants/theme';
import { useFormat } from '@/hooks/use-format';
import { NOTICE_APPEARANCE } from './notice-appearance';

export function NoticeRow({ notice, onPress }: { notice: Notice; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const { icon, tone } = NOTICE_APPEARANCE[notice.category];
  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconTile name={icon} tone={notice.isRead ? 'neutral' : tone} />
      <Column fill gap="xs">
        <Text variant={notice.isRead ? 'body' : 'bodyStrong'}>{notice.title}</Text>
        <Text variant="caption">{notice.body}</Text>
        <Row justify="space-between">
          <Text variant="label" color="textSecondary">
            {format.date(notice.createdAt, 'time')}
          </Text>
          {!notice.isRead && <Badge label={t('notices.new')} tone="primary" icon="ellipse" />}
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, paddingVertical: SPACING.md },
});
