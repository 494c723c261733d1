import compact from 'lodash/compact';
import countBy from 'lodash/countBy';
import truncate from 'lodash/truncate';

import type { OmittedRow, RowPosition } from '../../domain/import/importRow';
import type { CompoundMatch } from '../../domain/import/matching/matchCompounds';
import type { SiteMatch } from '../../domain/import/matching/matchSites';
import type { ImportPlan } from '../../domain/import/planImport';
import type { Column } from '../../domain/import/table/tableTypes';
import type { Compound } from '../../types/compound';
import type { Formatter } from '../../utils/format/formatter';
import { joinDetails } from '../../utils/format/joinDetails';

const MAX_QUOTE_LENGTH = 60;

/** A cell can be of any length, and a quote only has to identify it. */
export const quoteText = (text: string, { t }: Formatter): string =>
  t('import.quoted', {
    text: truncate(text.replace(/\s+/g, ' '), { length: MAX_QUOTE_LENGTH, omission: '…' }),
  });

export const formatPosition = ({ sheetName, rowNumber }: RowPosition, { t }: Formatter): string =>
  joinDetails([sheetName, t('import.omitted.row', { number: rowNumber })]);

export const describeOmission = ({ reason, text }: OmittedRow, formatter: Formatter): string =>
  formatter.t(`import.omitted.reason.${reason}`, { text: quoteText(text, formatter) });

export const formatColumnName = ({ label, index }: Column, { t }: Formatter): string =>
  label || t('import.columns.untitled', { number: index + 1 });

export function describePeriod(period: ImportPlan['period'], { t, formatDate }: Formatter): string {
  if (!period) return t('import.preview.noDates');
  const firstDate = formatDate(period.firstDate, 'dayMonthYear');
  const lastDate = formatDate(period.lastDate, 'dayMonthYear');
  return firstDate === lastDate ? firstDate : t('import.preview.period', { firstDate, lastDate });
}

type RecordCounts = Partial<Pick<ImportPlan['records'], 'logs' | 'measurements' | 'notes'>>;

/** "3 entries, 2 measurements and 1 note". Empty where there are none. */
export const describeRecords = (
  { logs = [], measurements = [], notes = [] }: RecordCounts,
  { t, formatList }: Formatter,
): string =>
  formatList(
    compact([
      logs.length > 0 && t('export.logCount', { count: logs.length }),
      measurements.length > 0 &&
        t('import.preview.measurementCount', { count: measurements.length }),
      notes.length > 0 && t('import.preview.noteCount', { count: notes.length }),
    ]),
  );

export function formatRoutineName(compound: Compound | undefined, formatter: Formatter): string {
  const name = formatter.formatCompoundName(compound);
  return compound?.archivedAt ? formatter.t('import.compound.deleted', { name }) : name;
}

export function describeTarget(match: CompoundMatch, compounds: Compound[], formatter: Formatter) {
  const { t } = formatter;
  const { target } = match;
  if (target?.type === 'existing') {
    return formatRoutineName(
      compounds.find(({ id }) => id === target.compoundId),
      formatter,
    );
  }
  if (target?.type !== 'new') return t('import.compound.excluded');
  return target.name === match.name
    ? t(`import.compound.new.${target.kind}`)
    : t('import.compound.newNamed', { name: target.name });
}

/** "4 matched, 1 new" */
export function describeSiteMatches(matches: SiteMatch[], { t }: Formatter): string {
  const counts = countBy(matches, ({ target }) => target.type);
  return compact([
    counts.existing && t('import.sites.matchedCount', { count: counts.existing }),
    counts.new && t('import.sites.newCount', { count: counts.new }),
    counts.note && t('import.sites.noteCount', { count: counts.note }),
  ]).join(', ');
}
