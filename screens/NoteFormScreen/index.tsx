import Activity from 'lucide-react-native/icons/activity';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ChipGroup } from '../../components/controls/ChipGroup';
import { TextField } from '../../components/fields/TextField';
import { ObservationForm } from '../../components/measurement/ObservationForm';
import { TimeFields } from '../../components/measurement/TimeFields';
import { RowGroup } from '../../components/rows/RowGroup';
import { SwitchRow } from '../../components/rows/SwitchRow';
import { MAX_NOTE_LENGTH } from '../../constants/limits';
import { type NoteDraft, parseNoteDraft } from '../../domain/measurements/noteDraft';
import { createTimeDraft, toTimeDraft } from '../../domain/measurements/timeDraft';
import { useAppState, useAppStore, useServices } from '../../hooks/useAppStore';
import { useDraftForm } from '../../hooks/useDraftForm';
import { useFormatter } from '../../hooks/useFormatter';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import { SPACING } from '../../theme/metrics';
import { SEVERITIES } from '../../types/note';

export function NoteFormScreen({ route: { params = {} } }: RootScreenProps<'NoteForm'>) {
  const { t, timeZone } = useFormatter();
  const { state } = useAppStore();
  const { clock, generateId } = useServices();
  const nowMs = useAppState((current) => current.nowMs);
  const [editedNote] = useState(() => findById(state.getState().notes, params.noteId));

  function createDraft(): NoteDraft {
    if (editedNote) return { ...editedNote, time: toTimeDraft(editedNote) };
    const time = createTimeDraft(params.takenAtMs ?? clock.getNowMs());
    return { id: generateId(), kind: 'text', text: '', severity: null, time };
  }

  const form = useDraftForm(createDraft, (draft) => parseNoteDraft(draft, { nowMs, timeZone }));
  const { draft, updateDraft, getFieldProps } = form;
  const isSideEffect = draft.kind === 'sideEffect';

  return (
    <ObservationForm collectionName="notes" editedRecord={editedNote} form={form}>
      <TextField
        label={t('measurements.note.text')}
        value={draft.text}
        onChangeText={(text) => updateDraft({ text })}
        characterLimit={MAX_NOTE_LENGTH}
        autoFocus={!editedNote}
        multiline
        {...getFieldProps('text')}
      />
      <RowGroup>
        <SwitchRow
          icon={Activity}
          label={t('measurements.note.kind.sideEffect')}
          isOn={isSideEffect}
          onChange={(isOn) => updateDraft({ kind: isOn ? 'sideEffect' : 'text' })}
        />
        {isSideEffect && (
          <View style={styles.severities}>
            <ChipGroup
              accessibilityLabel={t('measurements.note.severityLabel')}
              options={[...SEVERITIES, null].map((value) => ({
                value,
                label: t(`measurements.note.severity.${value ?? 'none'}`),
              }))}
              value={draft.severity}
              onChange={(severity) => updateDraft({ severity })}
            />
          </View>
        )}
      </RowGroup>
      <TimeFields
        time={draft.time}
        error={getFieldProps('time').error}
        onChange={(time) => updateDraft({ time })}
      />
    </ObservationForm>
  );
}

const styles = StyleSheet.create({
  severities: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
