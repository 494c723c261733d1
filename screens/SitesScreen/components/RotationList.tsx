import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '../../../components/layout/Card';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { moveSiteId } from '../../../domain/sites/rotation';
import type { SiteSummary } from '../../../domain/sites/siteList';
import { type ScrollContainer, useRowDrag } from '../useRowDrag';
import { DraggableRow } from './DraggableRow';
import { SiteRow, type SiteRowCallbacks } from './SiteRow';

type RotationListProps = SiteRowCallbacks & {
  summaries: SiteSummary[];
  scrollContainer: ScrollContainer;
};

export function RotationList({ summaries, ...rowProps }: RotationListProps) {
  const { t } = useTranslation();
  // A drop remounts the rows in their new order, which resets their translations in the same frame.
  const [dropCount, setDropCount] = useState(0);
  const [unsavedSiteIds, setUnsavedSiteIds] = useState<string[] | null>(null);

  async function saveOrder(siteIds: string[]) {
    setDropCount((count) => count + 1);
    setUnsavedSiteIds(siteIds);
    await rowProps.commands.reorderSites(siteIds);
    setUnsavedSiteIds(null);
  }

  if (summaries.length === 0) return null;
  const orderedSummaries = unsavedSiteIds
    ? sortBy(summaries, ({ site }) => unsavedSiteIds.indexOf(site.id))
    : summaries;
  return (
    <>
      <SectionLabel
        label={t('sites.rotationOrder')}
        hint={summaries.length > 1 ? t('sites.dragHint') : undefined}
      />
      <Card style={styles.card}>
        <RotationRows
          key={dropCount}
          summaries={orderedSummaries}
          onReorder={saveOrder}
          {...rowProps}
        />
      </Card>
    </>
  );
}

type RotationRowsProps = RotationListProps & { onReorder(siteIds: string[]): void };

function RotationRows({ summaries, scrollContainer, onReorder, ...callbacks }: RotationRowsProps) {
  const [heightsBySiteId, setHeightsBySiteId] = useState<Record<string, number>>({});
  const siteIds = summaries.map(({ site }) => site.id);
  const rowHeights = siteIds.map((siteId) => heightsBySiteId[siteId] ?? 0);

  const drag = useRowDrag(rowHeights, scrollContainer, (fromIndex, toIndex) => {
    const siteId = siteIds[fromIndex];
    if (siteId) onReorder(moveSiteId(siteIds, siteId, toIndex));
  });

  return summaries.map((summary, index) => (
    <DraggableRow
      key={summary.site.id}
      id={summary.site.id}
      index={index}
      drag={drag}
      onHeightChange={(height) =>
        setHeightsBySiteId((heights) => ({ ...heights, [summary.site.id]: height }))
      }
      renderContent={(dragHandle) => (
        <SiteRow summary={summary} number={index + 1} dragHandle={dragHandle} {...callbacks} />
      )}
    />
  ));
}

const styles = StyleSheet.create({ card: { padding: 0 } });
