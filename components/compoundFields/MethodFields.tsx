import isEqual from 'lodash/isEqual';
import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SYRINGES } from '../../constants/syringes';
import { useFormatter } from '../../hooks/useFormatter';
import { type InjectionRoute, RouteSchema, type Syringe } from '../../types/compound';
import { FieldPair } from '../fields/FieldPair';
import { SelectField } from '../fields/SelectField';

type Method = Syringe & { route: InjectionRoute | null };

type MethodFieldsProps = Method & { hasSyringe: boolean; onChange(changes: Partial<Method>): void };

/** The route and the syringe of a hormone. */
export const MethodFields = memo(function MethodFields({
  route,
  syringeMl,
  syringeScale,
  hasSyringe,
  onChange,
}: MethodFieldsProps) {
  const { t, formatNumber } = useFormatter();
  return (
    <FieldPair>
      <SelectField
        label={t('logForm.route')}
        options={RouteSchema.options.map((value) => ({
          value,
          label: t(`format.route.${value}`),
        }))}
        value={route}
        onChange={(value) => onChange({ route: value })}
        style={styles.select}
      />
      {hasSyringe && (
        <SelectField
          label={t('logForm.syringe')}
          options={SYRINGES.map((syringe, index) => ({
            value: index,
            label: t(
              syringe.syringeScale === 'u100' ? 'format.insulinSyringe' : 'logForm.milliliters',
              { volume: formatNumber(syringe.syringeMl) },
            ),
          }))}
          value={SYRINGES.findIndex((syringe) => isEqual(syringe, { syringeMl, syringeScale }))}
          onChange={(index) => onChange({ ...SYRINGES[index] })}
          style={styles.select}
        />
      )}
    </FieldPair>
  );
});

const styles = StyleSheet.create({
  // Each is as wide as its text, so the pair wraps before a word does.
  select: { flexGrow: 1, flexShrink: 1 },
});
