import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';

import { Row } from '../../../components/rows/Row';
import { useActions, useAppState } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSubmitWithSnackbar } from '../../../hooks/useSubmit';
import { findById } from '../../../store/recordLists';
import type { Compound } from '../../../types/compound';

/** Opens the compound's form, or for a vial that kept an earlier concentration, offers to reset it. */
export function ConcentrationRow({ compound, vialId }: { compound: Compound; vialId: string }) {
  const { t, formatConcentration } = useFormatter();
  const navigation = useNavigation();
  const actions = useActions();
  const confirm = useConfirm();
  const { submit } = useSubmitWithSnackbar();
  const vial = useAppState((state) => findById(state.vials, vialId));
  const ownValue = vial?.compoundId === compound.id ? vial.concentrationMgPerMl : null;
  const formatValue = (value: number | null) =>
    value ? formatConcentration(value) : t('ui.notSet');

  async function changeConcentration() {
    if (ownValue === null) return navigation.navigate('CompoundForm', { compoundId: compound.id });
    const concentration = formatValue(compound.concentrationMgPerMl);
    const isConfirmed = await confirm({
      title: t('vials.form.resetConcentration.title', { concentration }),
      message: t('vials.form.resetConcentration.message'),
      confirmLabel: t('vials.form.resetConcentration.confirm'),
    });
    if (isConfirmed) await submit(() => actions.resetVialConcentration(vialId));
  }

  return (
    <Row
      icon={FlaskConical}
      label={t('vials.form.concentration')}
      value={formatValue(ownValue ?? compound.concentrationMgPerMl)}
      caption={t('vials.form.checkLabel')}
      onPress={changeConcentration}
    />
  );
}
