import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type Animated from 'react-native-reanimated';
import type { AnimatedRef } from 'react-native-reanimated';
import Sortable, { type SortableGridDragEndParams } from 'react-native-sortables';

import { Card } from '../../../components/layout/Card';
import { Divider } from '../../../components/layout/Divider';
import { Icon } from '../../../components/content/Icon';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import type { SiteSummary } from '../../../domain/sites/siteList';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { MOTION_MS, RADIUS, SIZES, SPACING } from '../../../theme/metrics';
import { SiteRow, type SiteRowCallbacks } from './SiteRow';

const DRAGGED_ROW_SCALE = 1.03;

const getSiteId = ({ site }: SiteSummary) => site.id;

type RotationListProps = SiteRowCallbacks & {
  summaries: SiteSummary[];
  scrollRef: AnimatedRef<Animated.ScrollView>;
};

export function RotationList({ summaries, scrollRef, ...callbacks }: RotationListProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  // The grid keeps a dragged order until `data` changes, so a failed write has to remount it.
  const [failedWriteCount, setFailedWriteCount] = useState(0);

  async function handleDragEnd({
    data,
    fromIndex,
    toIndex,
  }: SortableGridDragEndParams<SiteSummary>) {
    if (fromIndex === toIndex) return;
    const isSaved = await callbacks.commands.reorderSites(data.map(getSiteId));
    if (!isSaved) setFailedWriteCount((count) => count + 1);
  }

  const renderRow = ({ item, index }: { item: SiteSummary; index: number }) => (
    <View style={styles.row}>
      {index > 0 && <Divider style={styles.divider} />}
      <SiteRow
        summary={item}
        number={index + 1}
        dragHandle={
          <Sortable.Handle>
            <View testID={`drag-handle-${item.site.id}`} style={styles.handle}>
              <Icon icon={GripVertical} color="textSecondary" />
            </View>
          </Sortable.Handle>
        }
        {...callbacks}
      />
    </View>
  );

  if (summaries.length === 0) return null;
  return (
    <>
      <SectionLabel
        label={t('sites.rotationOrder')}
        hint={summaries.length > 1 ? t('sites.dragHint') : undefined}
      />
      <Card style={styles.card}>
        <Sortable.Grid
          key={failedWriteCount}
          data={summaries}
          keyExtractor={getSiteId}
          renderItem={renderRow}
          onDragEnd={handleDragEnd}
          scrollableRef={scrollRef}
          customHandle
          overDrag="vertical"
          dragActivationDelay={0}
          enableActiveItemSnap={false}
          activeItemScale={DRAGGED_ROW_SCALE}
          inactiveItemOpacity={1}
          activationAnimationDuration={MOTION_MS.short}
          dropAnimationDuration={MOTION_MS.medium}
        />
      </Card>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: 0 },
  row: { borderRadius: RADIUS.card, backgroundColor: colors.card },
  divider: { position: 'absolute', top: 0, left: SPACING.lg, right: SPACING.lg },
  handle: {
    width: SIZES.touchTarget,
    height: SIZES.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
