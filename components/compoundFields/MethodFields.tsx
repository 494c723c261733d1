import { memo } from 'react';

import { useFormatter } from '../../hooks/useFormatter';
import {
  type InjectionRoute,
  RouteSchema,
  type SyringeMl,
  SyringeMlSchema,
} from '../../types/compound';
import { FieldPair, MIN_SELECT_WIDTH, usePairedFieldStyle } from '../fields/FieldPair';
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
  const selectStyle = usePairedFieldStyle(MIN_SELECT_WIDTH);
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
        style={selectStyle}
      />
      <SelectField
        label={t('logForm.syringe')}
        options={SyringeMlSchema.options.map((value) => ({
          value,
          label: t('logForm.milliliters', { volume: value }),
        }))}
        value={syringeMl}
        onChange={(value) => onChange({ syringeMl: value })}
        style={selectStyle}
      />
    </FieldPair>
  );
});
