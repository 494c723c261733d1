import { RowGroup } from '../../../components/rows/RowGroup';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import type { SiteSummary } from '../../../domain/sites/siteList';
import { SiteRow, type SiteRowCallbacks } from './SiteRow';

type SiteSectionProps = SiteRowCallbacks & {
  label?: string;
  summaries: SiteSummary[];
  showsRoutines?: boolean;
};

export function SiteSection({ label, summaries, ...rowProps }: SiteSectionProps) {
  if (summaries.length === 0) return null;
  return (
    <>
      {label ? <SectionLabel label={label} /> : null}
      <RowGroup>
        {summaries.map((summary) => (
          <SiteRow key={summary.site.id} summary={summary} {...rowProps} />
        ))}
      </RowGroup>
    </>
  );
}
