import { useNavigation } from '@react-navigation/native';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import Syringe from 'lucide-react-native/icons/syringe';

import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { SelectField } from '../../../components/SelectField';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Compound } from '../../../types/compound';

type VialCompoundFieldsProps = {
  compound: Compound;
  options: Compound[];
  isFixed: boolean;
  fixedCaption: string | undefined;
  onChange(compoundId: string): void;
};

/** The compound and, for a hormone, its concentration to check against the label. */
export function VialCompoundFields({
  compound,
  options,
  isFixed,
  fixedCaption,
  onChange,
}: VialCompoundFieldsProps) {
  const { t, formatCompoundName, formatConcentration } = useFormatter();
  const navigation = useNavigation();
  const { concentrationMgPerMl } = compound;
  const isSelectable = !isFixed && options.length > 1;
  const hasConcentrationRow = compound.kind === 'oil' && !compound.archivedAt;
  return (
    <>
      {isSelectable && (
        <SelectField
          label={t('vials.form.compound')}
          options={options.map((option) => ({
            value: option.id,
            label: formatCompoundName(option),
          }))}
          value={compound.id}
          onChange={onChange}
        />
      )}
      {(!isSelectable || hasConcentrationRow) && (
        <RowGroup>
          {!isSelectable && (
            <Row icon={Syringe} label={formatCompoundName(compound)} caption={fixedCaption} />
          )}
          {hasConcentrationRow && (
            <Row
              icon={FlaskConical}
              label={t('vials.form.concentration')}
              value={
                concentrationMgPerMl === null
                  ? t('ui.notSet')
                  : formatConcentration(concentrationMgPerMl)
              }
              caption={t('vials.form.checkLabel')}
              onPress={() => navigation.navigate('CompoundForm', { compoundId: compound.id })}
            />
          )}
        </RowGroup>
      )}
    </>
  );
}
