import memoize from 'lodash/memoize';

import type { ExportRecords } from '../../domain/export/logExport';
import type { Formatter } from '../format/formatter';

/** Names by id. Each is translated once, however many logs refer to it. */
export function createNameLookups({ compounds, sites }: ExportRecords, formatter: Formatter) {
  return {
    getCompoundName: memoize((compoundId: string) =>
      formatter.formatCompoundName(compounds.find(({ id }) => id === compoundId)),
    ),
    getSiteName: memoize((siteId: string | null) =>
      siteId === null ? '' : formatter.formatSiteName(sites.find(({ id }) => id === siteId)),
    ),
  };
}
