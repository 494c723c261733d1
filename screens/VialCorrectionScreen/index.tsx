import { useTranslation } from 'react-i18next';

import { Button } from '../../components/controls/Button';
import { FieldError } from '../../components/fields/FieldError';
import { MissingRecord } from '../../components/feedback/MissingRecord';
import { StackScreen } from '../../components/layout/StackScreen';
import { TextField } from '../../components/fields/TextField';
import { VialCard } from '../../components/vial/VialCard';
import { useAppState } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import type { Vial } from '../../types/vial';
import { useVialCorrection } from './useVialCorrection';

export function VialCorrectionScreen({ route }: RootScreenProps<'VialCorrection'>) {
  const { t } = useTranslation();
  const vial = useAppState((state) => findById(state.vials, route.params.vialId));
  if (vial) return <VialCorrectionForm vial={vial} />;
  return (
    <MissingRecord
      screenTitle={t('vials.actions.correct')}
      title={t('vials.missingVial.title')}
      message={t('vials.missingVial.message')}
    />
  );
}

function VialCorrectionForm({ vial }: { vial: Vial }) {
  const { t } = useTranslation();
  const form = useVialCorrection(vial);
  const isMl = form.previewStatus.unit === 'ml';
  return (
    <StackScreen
      title={t('vials.actions.correct')}
      leadingButton="close"
      footer={
        <>
          <FieldError message={form.saveError} />
          <Button label={t('ui.save')} isBusy={form.isBusy} onPress={form.handleSave} />
        </>
      }
    >
      <VialCard status={form.previewStatus} />
      <TextField
        label={t(isMl ? 'vials.correction.remainingMl' : 'vials.correction.remainingDoses')}
        value={form.text}
        onChangeText={form.setText}
        suffix={isMl ? 'ml' : undefined}
        inputMode={isMl ? 'decimal' : 'numeric'}
        hint={t('vials.correction.hint')}
        autoFocus
        selectTextOnFocus
        isLarge
        error={form.fieldError}
      />
    </StackScreen>
  );
}
