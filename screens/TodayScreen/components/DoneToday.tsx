import { useTranslation } from 'react-i18next';

import { SectionLabel } from '../../../components/layout/SectionLabel';
import type { HistoryEntry } from '../../../domain/history/timeline';
import { EntryGroup } from './EntryGroup';

/** `entries` need no further action today. Only where all are logged injections does it say "Done". */
export function DoneToday({ entries }: { entries: HistoryEntry[] }) {
  const { t } = useTranslation();
  if (entries.length === 0) return null;
  const isAllLogged = entries.every((entry) => 'log' in entry);
  return (
    <>
      <SectionLabel label={t(isAllLogged ? 'today.section.done' : 'today.section.soFar')} />
      <EntryGroup entries={entries} />
    </>
  );
}
