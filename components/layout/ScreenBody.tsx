import type { ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet } from 'react-native';

import { SPACING } from '../../theme/metrics';
import { Panel, PANEL_CONTENT_STYLE } from './Panel';

type ScreenBodyProps = {
  headerContent?: ReactNode;
  children: ReactNode;
  isScrollable: boolean;
  bottomClearance: number;
  renderScrollView(props: ScrollViewProps): ReactNode;
};

/** `headerContent` scrolls away with the panel, so that it cannot fill a small screen. */
export function ScreenBody({
  headerContent,
  children,
  isScrollable,
  bottomClearance,
  renderScrollView,
}: ScreenBodyProps) {
  if (!isScrollable) {
    return (
      <>
        {headerContent}
        <Panel style={styles.fill}>{children}</Panel>
      </>
    );
  }

  const contentStyle = [PANEL_CONTENT_STYLE, { paddingBottom: SPACING.lg + bottomClearance }];
  if (!headerContent) {
    return (
      <Panel style={styles.fill}>
        {renderScrollView({ contentContainerStyle: contentStyle, children })}
      </Panel>
    );
  }

  return renderScrollView({
    bounces: false,
    contentContainerStyle: styles.grow,
    children: (
      <>
        {headerContent}
        <Panel style={contentStyle}>{children}</Panel>
      </>
    ),
  });
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
});
