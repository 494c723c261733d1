import { useState } from 'react';

import type { DecimalSeparator } from '../../domain/input/decimal';
import {
  createResultDraft,
  type MeasurementDraft,
  parseMeasurementDraft,
  type ResultDraft,
  toResultDraft,
} from '../../domain/measurements/measurementDraft';
import { listNameSuggestions } from '../../domain/measurements/nameSuggestions';
import { createTimeDraft, toTimeDraft } from '../../domain/measurements/timeDraft';
import { useAppState, useAppStore, useServices } from '../../hooks/useAppStore';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootStackParamList } from '../../navigation/routes';
import { selectMeasurementSeries } from '../../store/measurementSelectors';
import { findById, removeById, upsertById } from '../../store/recordLists';
import type { MeasurementName } from '../../types/measurement';
import { formatMeasurementName } from '../../utils/format/measurementText';

export function useMeasurementForm(params: RootStackParamList['MeasurementForm'] = {}) {
  const formatter = useFormatter();
  const { state } = useAppStore();
  const { clock, generateId } = useServices();
  const nowMs = useAppState((current) => current.nowMs);
  const formatName = (name: MeasurementName) => formatMeasurementName(name, formatter);
  const [seriesList] = useState(() => selectMeasurementSeries(state.getState()));
  const [suggestions] = useState(() => listNameSuggestions(seriesList, formatName));
  const [editedMeasurement] = useState(() =>
    findById(state.getState().measurements, params.measurementId),
  );

  function createDraft(separator: DecimalSeparator): MeasurementDraft {
    if (editedMeasurement) {
      const result = toResultDraft(editedMeasurement, formatName(editedMeasurement), separator);
      return { results: [result], time: toTimeDraft(editedMeasurement) };
    }
    const latest = findById(seriesList, params.seriesId)?.latest;
    const naming = latest && {
      presetKey: latest.presetKey,
      nameText: formatName(latest),
      unit: latest.unit,
    };
    return {
      results: [{ ...createResultDraft(generateId()), ...naming }],
      time: createTimeDraft(params.takenAtMs ?? clock.getNowMs()),
    };
  }

  const form = useDraftForm(createDraft, (draft, separator) =>
    parseMeasurementDraft(draft, { separator, nowMs, timeZone: formatter.timeZone }),
  );
  const { results } = form.draft;
  const setResult = (result: ResultDraft) =>
    form.updateDraft({ results: upsertById(results, result) });

  return {
    ...form,
    editedMeasurement,
    suggestions,
    setResult,
    addResult: () => setResult(createResultDraft(generateId())),
    removeResult: (id: string) => form.updateDraft({ results: removeById(results, id) }),
  };
}
