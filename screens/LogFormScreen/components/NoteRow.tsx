import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Row } from '../../../components/rows/Row';
import { TextField } from '../../../components/fields/TextField';
import { MAX_NOTE_LENGTH } from '../../../constants/limits';
import { SPACING } from '../../../theme/metrics';
import type { UpdateLogDraft } from '../useLogDraft';

type NoteRowProps = { note: string; error: string | undefined; onChange: UpdateLogDraft };

export const NoteRow = memo(function NoteRow({ note, error, onChange }: NoteRowProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(note !== '');

  if (!isExpanded) {
    return (
      <Row
        icon={NotebookPen}
        label={t('logForm.note.label')}
        value={t('logForm.note.add')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <TextField
      label={t('logForm.note.label')}
      value={note}
      onChangeText={(text) => onChange({ note: text })}
      characterLimit={MAX_NOTE_LENGTH}
      autoFocus={note === ''}
      multiline
      error={error}
      style={styles.field}
    />
  );
});

const styles = StyleSheet.create({
  field: { margin: SPACING.md },
});
