import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING } from '@/constants/theme';
import { FormScrollView } from './form-scroll-view';
import { Column } from './layout';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';

/** A screen whose content scrolls. Use `ListScreen` for a list of unbounded length. */
export function Screen({ children, ...frameProps }: ScreenFrameProps & { children?: ReactNode }): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      {({ columnStyle, scrollingHeader, bottomPadding, refreshControl }) => (
        <FormScrollView refreshControl={refreshControl} contentContainerStyle={{ paddingBottom: bottomPadding }}>
          {scrollingHeader}
          <Column gap="lg" style={[columnStyle, styles.content]}>
            {children}
          </Column>
        </FormScrollView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingTop: SPACING.sm } });
