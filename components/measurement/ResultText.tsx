import { formatMeasurementValue } from '../../domain/measurements/measurementValue';
import { useFormatter } from '../../hooks/useFormatter';
import type { Measurement } from '../../types/measurement';
import { AppText } from '../content/AppText';

type ResultTextProps = { measurement: Measurement; variant: 'title' | 'figure' };

/** The value in large type, followed by its unit in body type. */
export function ResultText({ measurement, variant }: ResultTextProps) {
  const { decimalSeparator } = useFormatter();
  return (
    <AppText variant={variant} isTabular>
      {formatMeasurementValue(measurement, decimalSeparator)}
      {measurement.unit ? ' ' : null}
      <AppText color="textSecondary">{measurement.unit}</AppText>
    </AppText>
  );
}
