import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import type { LogIndex } from '../../../domain/logs/logIndex';
import { useFormatter } from '../../../hooks/useFormatter';
import { SiteCard } from '../components/SiteCard';
import type { GroupFormRow } from './useGroupLogForm';

type GroupSitesProps = {
  rows: GroupFormRow[];
  isSameSite: boolean;
  otherLogs: LogIndex;
  onSameSiteChange(isOn: boolean): void;
  onSharedSiteChange(siteId: string | null): void;
};

/** One site for all rows, or one for each. */
export function GroupSites(props: GroupSitesProps) {
  const { rows, isSameSite, otherLogs, onSameSiteChange, onSharedSiteChange } = props;
  const { t, formatCompoundName } = useFormatter();
  return (
    <RowGroup>
      <SwitchRow
        label={t(rows.length === 2 ? 'logGroup.sameSiteForBoth' : 'logGroup.sameSiteForAll')}
        isOn={isSameSite}
        onChange={onSameSiteChange}
      />
      {(isSameSite ? rows.slice(0, 1) : rows).map(
        ({ compound, draft, suggestedSiteId, updateDraft }) => (
          <SiteCard
            key={compound.id}
            label={isSameSite ? undefined : formatCompoundName(compound)}
            siteId={draft.siteId}
            suggestedSiteId={suggestedSiteId}
            compound={compound}
            otherLogs={otherLogs}
            isNewLog
            onChange={isSameSite ? ({ siteId = null }) => onSharedSiteChange(siteId) : updateDraft}
          />
        ),
      )}
    </RowGroup>
  );
}
