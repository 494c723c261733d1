import { RowGroup } from '../../../components/rows/RowGroup';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import type { SiteSummary } from '../../../domain/sites/siteList';
import { SiteRow, type SiteRowCallbacks } from './SiteRow';

type SiteSectionProps = SiteRowCallbacks & { label: string; summaries: SiteSummary[] };

export function SiteSection({ label, summaries, ...callbacks }: SiteSectionProps) {
  if (summaries.length === 0) return null;
  return (
    <>
      <SectionLabel label={label} />
      <RowGroup>
        {summaries.map((summary) => (
          <SiteRow key={summary.site.id} summary={summary} {...callbacks} />
        ))}
      </RowGroup>
    </>
  );
}
