import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import ChartLine from 'lucide-react-native/icons/chart-line';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import ListChecks from 'lucide-react-native/icons/list-checks';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Package from 'lucide-react-native/icons/package';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import Settings from 'lucide-react-native/icons/settings';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import type { IconComponent } from '../../../components/content/Icon';
import { Banner } from '../../../components/feedback/Banner';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import type { RestorePlan } from '../../../domain/backup/backupMerge';
import {
  CHANGE_KINDS,
  type VisibleCollectionName,
} from '../../../domain/backup/merge/changeCounts';
import { joinDetails } from '../../../utils/format/joinDetails';

/** In the order of the rows. */
const ICONS: Record<VisibleCollectionName, IconComponent> = {
  compounds: Syringe,
  schedules: CalendarClock,
  logs: ListChecks,
  skippedSlots: CircleMinus,
  vials: PillBottle,
  supplies: Package,
  measurements: ChartLine,
  notes: NotebookPen,
  sites: PersonStanding,
};

export function RestoreChanges({ plan: { counts, changesPreferences } }: { plan: RestorePlan }) {
  const { t } = useTranslation();
  const describeCounts = (name: VisibleCollectionName) =>
    joinDetails(
      CHANGE_KINDS.map(
        (kind) =>
          counts[name][kind] > 0 && t(`restore.changes.${kind}`, { number: counts[name][kind] }),
      ),
    );
  const names = (Object.keys(ICONS) as VisibleCollectionName[]).filter(describeCounts);
  if (names.length === 0 && !changesPreferences) return null;

  return (
    <>
      <SectionLabel label={t('restore.changes.title')} />
      <RowGroup>
        {names.map((name) => (
          <Row
            key={name}
            icon={ICONS[name]}
            label={t(`storage.collection.${name}`)}
            value={describeCounts(name)}
          />
        ))}
        {changesPreferences && (
          <Row
            icon={Settings}
            label={t('storage.collection.settings')}
            value={t('restore.changes.preferences')}
          />
        )}
      </RowGroup>
      {names.some((name) => counts[name].removed > 0) && (
        <Banner title={t('restore.changes.removedNote')} />
      )}
    </>
  );
}
