import { isLog, type SearchedRecord } from '../../domain/history/historySearch';
import type { Compound } from '../../types/compound';
import { isMeasurement } from '../../types/observation';
import type { Site } from '../../types/site';
import type { Formatter } from './formatter';
import { joinDetails } from './joinDetails';
import { formatObservationTitle, formatResult } from './measurementText';

/** The text that History's search finds a record by. */
export function describeSearchedRecord(
  record: SearchedRecord,
  { compounds, sites }: { compounds: Compound[]; sites: Site[] },
  formatter: Formatter,
): string {
  if (isLog(record)) {
    return joinDetails([
      formatter.formatCompoundName(compounds.find(({ id }) => id === record.compoundId)),
      formatter.formatAmount(record),
      record.volumeMl !== null && `${formatter.formatVolume(record.volumeMl)} ml`,
      record.siteId && formatter.formatSiteName(sites.find(({ id }) => id === record.siteId)),
      record.note,
    ]);
  }
  const title = formatObservationTitle(record, formatter);
  return isMeasurement(record)
    ? joinDetails([title, formatResult(record, formatter)])
    : joinDetails([title, formatter.t(`measurements.note.kind.${record.kind}`), record.text]);
}
