import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { SYRINGES } from '../../constants/syringes';
import { useFormatter } from '../../hooks/useFormatter';
import { type InjectionRoute, RouteSchema, type Syringe } from '../../types/compound';
import { FieldPair } from '../fields/FieldPair';
import { SelectField } from '../fields/SelectField';

type Method = Syringe & { route: InjectionRoute | null };

type MethodFieldsProps = Method & { hasSyringe: boolean; onChange(changes: Partial<Method>): void };

const getSyringeId = ({ syringeMl, syringeScale }: Syringe): string =>
  syringeScale === 'u100' ? `${syringeMl}-u100` : `${syringeMl}`;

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
          options={SYRINGES.map((syringe) => ({
            value: getSyringeId(syringe),
            label: t(
              syringe.syringeScale === 'u100' ? 'format.insulinSyringe' : 'logForm.milliliters',
              { volume: formatNumber(syringe.syringeMl) },
            ),
          }))}
          value={getSyringeId({ syringeMl, syringeScale })}
          onChange={(id) =>
            onChange({ ...SYRINGES.find((syringe) => getSyringeId(syringe) === id) })
          }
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
