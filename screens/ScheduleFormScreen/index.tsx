import { useTranslation } from 'react-i18next';

import { MissingRecord } from '../../components/feedback/MissingRecord';
import { findCurrentSchedule } from '../../domain/schedules/timing';
import { useAppState } from '../../hooks/useAppStore';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import { ScheduleForm } from './components/ScheduleForm';

export function ScheduleFormScreen({ route }: RootScreenProps<'ScheduleForm'>) {
  const { t } = useTranslation();
  const { compoundId, mode, draft } = route.params;
  const compound = useAppState((state) => findById(state.compounds, compoundId));
  const schedule = useAppState((state) =>
    mode === 'add' ? null : findCurrentSchedule(state.schedules, compoundId),
  );
  if (!compound || compound.archivedAt || (mode !== 'add' && !schedule)) {
    return (
      <MissingRecord
        title={t('routines.missing.title')}
        message={t('routines.missing.message')}
        screenTitle={t(`routines.schedule.${mode}.title`)}
      />
    );
  }
  return (
    <ScheduleForm
      key={`${compoundId}/${mode}`}
      mode={mode}
      compound={compound}
      schedule={schedule}
      draft={draft}
    />
  );
}
