import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { PenIcon } from '../routine/PenIcon';
import { RowGroup } from '../rows/RowGroup';
import { SwitchRow } from '../rows/SwitchRow';

type PenFieldProps = { isPen: boolean; startsCollapsed?: boolean; onChange(isPen: boolean): void };

export function PenField({ isPen, startsCollapsed, onChange }: PenFieldProps) {
  const { t } = useTranslation();
  const [isCollapsed, setIsCollapsed] = useState(startsCollapsed && !isPen);
  if (isCollapsed) {
    return (
      <Button
        label={t('routines.timing.moreOptions')}
        icon={ChevronDown}
        variant="secondaryText"
        onPress={() => setIsCollapsed(false)}
      />
    );
  }
  return (
    <RowGroup>
      <SwitchRow
        icon={PenIcon}
        label={t('routines.compound.pen')}
        caption={t('routines.compound.penHint')}
        isOn={isPen}
        onChange={onChange}
      />
    </RowGroup>
  );
}
