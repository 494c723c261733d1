import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { CompoundDraftState } from '../../../components/compoundFields/useCompoundDraft';
import { SectionLabel } from '../../../components/SectionLabel';
import { SelectField } from '../../../components/SelectField';
import { SPACING } from '../../../theme/metrics';
import { RouteSchema, SyringeMlSchema } from '../../../types/compound';

export function HormoneDefaults({ state }: { state: CompoundDraftState }) {
  const { t } = useTranslation();
  const { draft, updateDraft } = state;
  return (
    <>
      <SectionLabel label={t('routines.compound.defaults')} />
      <View style={styles.columns}>
        <SelectField
          label={t('routines.compound.route')}
          options={RouteSchema.options.map((value) => ({
            value,
            label: t(`format.route.${value}`),
          }))}
          value={draft.route}
          onChange={(route) => updateDraft({ route })}
          style={styles.column}
        />
        <SelectField
          label={t('routines.compound.syringe')}
          options={SyringeMlSchema.options.map((value) => ({
            value,
            label: t('routines.compound.syringeVolume', { volume: value }),
          }))}
          value={draft.syringeMl}
          onChange={(syringeMl) => updateDraft({ syringeMl })}
          style={styles.column}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  column: { flexGrow: 1, flexBasis: 160 },
});
