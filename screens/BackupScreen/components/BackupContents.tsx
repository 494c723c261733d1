import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import PillBottle from 'lucide-react-native/icons/pill-bottle';
import ListChecks from 'lucide-react-native/icons/list-checks';
import PersonStanding from 'lucide-react-native/icons/person-standing';
import Syringe from 'lucide-react-native/icons/syringe';
import { useTranslation } from 'react-i18next';

import { Badge } from '../../../components/content/Badge';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import type { Collections } from '../../../domain/records/collections';

const ROWS = [
  { collection: 'compounds', icon: Syringe },
  { collection: 'schedules', icon: CalendarClock },
  { collection: 'logs', icon: ListChecks },
  { collection: 'skippedSlots', icon: CircleMinus },
  { collection: 'vials', icon: PillBottle },
  { collection: 'sites', icon: PersonStanding },
] as const;

type Collection = (typeof ROWS)[number]['collection'];

/** Every phone has the built-in sites, so only the user's own are counted. */
const countRecords = (records: Collections, collection: Collection): number =>
  collection === 'sites'
    ? records.sites.filter(({ locationKey, archivedAt }) => !locationKey && !archivedAt).length
    : records[collection].length;

type BackupContentsProps = { records: Collections; missingRecords: Collections };

export function BackupContents({ records, missingRecords }: BackupContentsProps) {
  const { t } = useTranslation();
  const rows = ROWS.filter(
    ({ collection }) => collection === 'logs' || countRecords(records, collection) > 0,
  );
  return (
    <RowGroup>
      {rows.map(({ collection, icon }) => {
        const missingCount = countRecords(missingRecords, collection);
        const badge = missingCount ? (
          <Badge label={t('backup.preview.newCount', { count: missingCount })} tone="primary" />
        ) : (
          <Badge label={t('backup.preview.noneNew')} />
        );
        return (
          <Row
            key={collection}
            icon={icon}
            label={t(`backup.count.${collection}`, { count: countRecords(records, collection) })}
            trailing={badge}
          />
        );
      })}
    </RowGroup>
  );
}
