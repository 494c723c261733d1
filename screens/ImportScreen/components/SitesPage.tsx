import sortBy from 'lodash/sortBy';

import { Note } from '../../../components/content/Note';
import { SelectField } from '../../../components/fields/SelectField';
import {
  canNameSite,
  type SiteMatch,
  type SiteTarget,
} from '../../../domain/import/matching/matchSites';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/format/joinDetails';
import { quoteText } from '../importText';
import type { PageProps } from '../useImportReview';
import { ReviewScreen } from './ReviewScreen';

const toOptionValue = (target: SiteTarget): string =>
  target.type === 'existing' ? target.siteId : target.type;

const toTarget = (value: string): SiteTarget =>
  value === 'new' || value === 'note' ? { type: value } : { type: 'existing', siteId: value };

export function SitesPage({ review, onBack }: PageProps) {
  const formatter = useFormatter();
  const { t, formatSiteName } = formatter;
  const sites = useAppState((state) => state.sites);

  const listOptions = ({ name, target }: SiteMatch) => [
    ...(canNameSite(name) ? [{ value: 'new', label: t('import.sites.new') }] : []),
    { value: 'note', label: t('import.columns.role.labelledNote') },
    ...sortBy(sites, 'order')
      .filter(({ id, archivedAt }) => !archivedAt || id === toOptionValue(target))
      .map((site) => ({ value: site.id, label: formatSiteName(site) })),
  ];

  return (
    <ReviewScreen title={t('storage.collection.sites')} review={review} onBack={onBack}>
      <Note text={t('import.sites.note')} />
      {review.plan.siteMatches.map((match) => (
        <SelectField
          key={match.key}
          label={joinDetails([
            quoteText(match.name, formatter),
            t('import.rowCount', { count: match.rowCount }),
          ])}
          options={listOptions(match)}
          value={toOptionValue(match.target)}
          onChange={(value) => review.setSiteTarget(match.key, toTarget(value))}
        />
      ))}
    </ReviewScreen>
  );
}
