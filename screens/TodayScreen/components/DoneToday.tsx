import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SectionLabel } from '../../../components/layout/SectionLabel';
import { TimelineRow } from '../../../components/timeline/TimelineRow';
import type { TimelineEntry } from '../../../domain/history/timeline';

/** `entries` need no further action today. Only where all are logged does it say "Done". */
export function DoneToday({ entries }: { entries: TimelineEntry[] }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  const isAllLogged = entries.every((entry) => 'log' in entry);
  return (
    <>
      <SectionLabel label={t(isAllLogged ? 'today.section.done' : 'today.section.soFar')} />
      <View>
        {entries.map((entry, index) => (
          <TimelineRow
            key={entry.id}
            entry={entry}
            isFirst={index === 0}
            isLast={index === entries.length - 1}
          />
        ))}
      </View>
    </>
  );
}
