import { View } from 'react-native';

import { TimelineRow } from '../../../components/timeline/TimelineRow';
import type { HistoryEntry } from '../../../domain/history/timeline';

export function EntryGroup({ entries }: { entries: HistoryEntry[] }) {
  return (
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
  );
}
