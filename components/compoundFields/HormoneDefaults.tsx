import { useTranslation } from 'react-i18next';

import { FieldPair, MIN_SELECT_WIDTH, usePairedFieldStyle } from '../FieldPair';
import { SectionLabel } from '../SectionLabel';
import { SelectField } from '../SelectField';
import { RouteSchema, SyringeMlSchema } from '../../types/compound';
import type { CompoundDraftState } from './useCompoundDraft';

export function HormoneDefaults({ state }: { state: CompoundDraftState }) {
  const { t } = useTranslation();
  const { draft, updateDraft } = state;
  const selectStyle = usePairedFieldStyle(MIN_SELECT_WIDTH);
  return (
    <>
      <SectionLabel label={t('routines.compound.defaults')} />
      <FieldPair>
        <SelectField
          label={t('routines.compound.route')}
          options={RouteSchema.options.map((value) => ({
            value,
            label: t(`format.route.${value}`),
          }))}
          value={draft.route}
          onChange={(route) => updateDraft({ route })}
          style={selectStyle}
        />
        <SelectField
          label={t('routines.compound.syringe')}
          options={SyringeMlSchema.options.map((value) => ({
            value,
            label: t('routines.compound.syringeVolume', { volume: value }),
          }))}
          value={draft.syringeMl}
          onChange={(syringeMl) => updateDraft({ syringeMl })}
          style={selectStyle}
        />
      </FieldPair>
    </>
  );
}
