import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { RowContent } from '../../../components/rows/RowContent';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Touchable } from '../../../components/controls/Touchable';

export function AddCompoundRow({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const label = t('routines.addCompound');
  const hint = t('routines.addCompoundHint');
  return (
    <RowGroup>
      <Touchable aria-label={label} accessibilityHint={hint} onPress={() => onPress()}>
        <RowContent icon={Plus} label={label} caption={hint} />
      </Touchable>
    </RowGroup>
  );
}
