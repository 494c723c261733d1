import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import {
  type InjectionRoute,
  RouteSchema,
  type SyringeMl,
  SyringeMlSchema,
} from '../../types/compound';
import { FieldPair } from '../fields/FieldPair';
import { SelectField } from '../fields/SelectField';

type Method = { route: InjectionRoute | null; syringeMl: SyringeMl | null };

type MethodFieldsProps = Method & { onChange(changes: Partial<Method>): void };

/** The route and the syringe of a hormone. */
export const MethodFields = memo(function MethodFields({
  route,
  syringeMl,
  onChange,
}: MethodFieldsProps) {
  const { t } = useFormatter();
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
      <SelectField
        label={t('logForm.syringe')}
        options={SyringeMlSchema.options.map((value) => ({
          value,
          label: t('logForm.milliliters', { volume: value }),
        }))}
        value={syringeMl}
        onChange={(value) => onChange({ syringeMl: value })}
        style={styles.select}
      />
    </FieldPair>
  );
});

const styles = StyleSheet.create({
  // Each is as wide as its text, so the pair wraps before a word does.
  select: { flexGrow: 1, flexShrink: 1 },
});
