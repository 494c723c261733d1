import Syringe from 'lucide-react-native/icons/syringe';

import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SelectField } from '../../../components/fields/SelectField';
import { useFormatter } from '../../../hooks/useFormatter';
import type { Compound } from '../../../types/compound';
import { ConcentrationRow } from './ConcentrationRow';

type VialCompoundFieldsProps = {
  vialId: string;
  compound: Compound;
  options: Compound[];
  isFixed: boolean;
  fixedCaption: string | undefined;
  onChange(compoundId: string): void;
};

/** The compound and, for a hormone, its concentration to check against the label. */
export function VialCompoundFields({
  vialId,
  compound,
  options,
  isFixed,
  fixedCaption,
  onChange,
}: VialCompoundFieldsProps) {
  const { t, formatCompoundName } = useFormatter();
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
          {hasConcentrationRow && <ConcentrationRow compound={compound} vialId={vialId} />}
        </RowGroup>
      )}
    </>
  );
}
