import xor from 'lodash/xor';

import type { Compound } from '../../types/compound';
import { Sheet } from '../overlays/Sheet';
import { SitePicker, type SitePickerContext } from './SitePicker';

type CommonProps = { isOpen: boolean; onClose(): void; title: string };

type SitePickerSheetProps = CommonProps &
  SitePickerContext & { siteId: string | null; onChange(siteId: string | null): void };

/** Closes as soon as a site is chosen. */
export function SitePickerSheet({
  isOpen,
  onClose,
  title,
  siteId,
  onChange,
  ...context
}: SitePickerSheetProps) {
  function selectSite(selectedSiteId: string | null) {
    onChange(selectedSiteId);
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <SitePicker
        {...context}
        isMultiple={false}
        selectedSiteIds={siteId === null ? [] : [siteId]}
        onPressSite={selectSite}
        onPressNoSite={() => selectSite(null)}
      />
    </Sheet>
  );
}

type MultiSitePickerSheetProps = CommonProps & {
  compound: Compound | null;
  siteIds: readonly string[];
  onChange(siteIds: string[]): void;
};

/** Reports every change at once, so closing it in any way keeps the selection. */
export function MultiSitePickerSheet({
  compound,
  siteIds,
  onChange,
  ...sheetProps
}: MultiSitePickerSheetProps) {
  return (
    <Sheet {...sheetProps} onDone={sheetProps.onClose}>
      <SitePicker
        compound={compound}
        isMultiple
        selectedSiteIds={siteIds}
        onPressSite={(siteId) => onChange(xor(siteIds, [siteId]))}
      />
    </Sheet>
  );
}
