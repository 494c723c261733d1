import { useTranslation } from 'react-i18next';

import { MoreOptions } from '../controls/MoreOptions';
import { PenIcon } from '../routine/PenIcon';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';

type PenFieldProps = { isPen: boolean; startsCollapsed?: boolean; onChange(isPen: boolean): void };

export function PenField({ isPen, startsCollapsed, onChange }: PenFieldProps) {
  const { t } = useTranslation();
  return (
    <MoreOptions startsExpanded={!startsCollapsed || isPen}>
      <RowGroup>
        <SwitchRow
          icon={PenIcon}
          label={t('routines.compound.pen')}
          caption={t('routines.compound.penHint')}
          isOn={isPen}
          onChange={onChange}
        />
      </RowGroup>
    </MoreOptions>
  );
}
