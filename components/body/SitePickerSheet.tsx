import xor from 'lodash/xor';

import { Sheet } from '../overlays/Sheet';
import { SitePicker } from './SitePicker';

type CommonProps = { isOpen: boolean; onClose(): void; title: string };

type SitePickerSheetProps = CommonProps & {
  siteId: string | null;
  onChange(siteId: string | null): void;
  nextSiteId?: string | null;
  hasNoSiteOption?: boolean;
};

/** Closes as soon as a site is chosen. */
export function SitePickerSheet({
  siteId,
  onChange,
  nextSiteId,
  hasNoSiteOption,
  ...sheetProps
}: SitePickerSheetProps) {
  function selectSite(selectedSiteId: string | null) {
    onChange(selectedSiteId);
    sheetProps.onClose();
  }

  return (
    <Sheet {...sheetProps}>
      <SitePicker
        isMultiple={false}
        selectedSiteIds={siteId === null ? [] : [siteId]}
        nextSiteId={nextSiteId}
        onPressSite={selectSite}
        onPressNoSite={hasNoSiteOption ? () => selectSite(null) : undefined}
      />
    </Sheet>
  );
}

type MultiSitePickerSheetProps = CommonProps & {
  siteIds: readonly string[];
  onChange(siteIds: string[]): void;
};

/** Reports every change at once, so closing it in any way keeps the selection. */
export function MultiSitePickerSheet({
  siteIds,
  onChange,
  ...sheetProps
}: MultiSitePickerSheetProps) {
  return (
    <Sheet {...sheetProps} onDone={sheetProps.onClose}>
      <SitePicker
        isMultiple
        selectedSiteIds={siteIds}
        onPressSite={(siteId) => onChange(xor(siteIds, [siteId]))}
      />
    </Sheet>
  );
}
