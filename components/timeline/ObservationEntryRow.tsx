import { useNavigation } from '@react-navigation/native';

import { BODY_PRESET_KEYS } from '../../constants/measurementPresets';
import type { ObservationEntry } from '../../domain/history/timeline';
import { useDeleteObservation } from '../../hooks/useDeleteObservation';
import { useFormatter } from '../../hooks/useFormatter';
import { useTimingLines } from '../../hooks/useTimingLines';
import { isMeasurement, type Observation } from '../../types/observation';
import type { Formatter } from '../../utils/format/formatter';
import { describeLogTimeZone } from '../../utils/format/logZoneText';
import {
  formatObservationTitle,
  formatResult,
  isTextTitle,
} from '../../utils/format/measurementText';
import { ObservationTile } from '../measurement/ObservationTile';
import { EntryDetail, EntryRow } from './EntryRow';
import { SwipeToDelete } from './SwipeToDelete';

/** What the title leaves unsaid. */
function formatContent(observation: Observation, formatter: Formatter): string {
  if (isMeasurement(observation)) return formatResult(observation, formatter);
  return isTextTitle(observation) ? '' : observation.text;
}

const isBodyValue = (observation: Observation): boolean =>
  isMeasurement(observation) && BODY_PRESET_KEYS.includes(observation.presetKey);

export function ObservationEntryRow({ entry }: { entry: ObservationEntry }) {
  const { observation } = entry;
  const formatter = useFormatter();
  const navigation = useNavigation();
  const deleteObservation = useDeleteObservation();
  const timingLines = useTimingLines(observation);
  const content = formatContent(observation, formatter);
  const details = [
    ...(isBodyValue(observation) ? [] : timingLines),
    describeLogTimeZone(observation, formatter),
  ].filter(Boolean);

  function openForm() {
    if (!isMeasurement(observation)) navigation.navigate('NoteForm', { noteId: observation.id });
    else navigation.navigate('MeasurementForm', { measurementId: observation.id });
  }

  return (
    <SwipeToDelete itemId={observation.id} onDelete={() => deleteObservation(observation)}>
      <EntryRow
        tile={<ObservationTile observation={observation} />}
        title={formatObservationTitle(observation, formatter)}
        instantMs={observation.isTimeKnown ? entry.instantMs : null}
        spokenDetails={[content, ...details]}
        onPress={openForm}
        accessibilityActions={[{ name: 'delete', label: formatter.t('ui.delete') }]}
        onAccessibilityAction={() => void deleteObservation(observation)}
      >
        <EntryDetail text={content} color="text" />
        <EntryDetail text={details.join('\n')} />
      </EntryRow>
    </SwipeToDelete>
  );
}
