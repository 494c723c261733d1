import { useNavigation } from '@react-navigation/native';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CircleCheck from 'lucide-react-native/icons/circle-check';

import { IconHeading } from '../../../components/content/IconHeading';
import { Note } from '../../../components/content/Note';
import { Button } from '../../../components/controls/Button';
import { Card } from '../../../components/layout/Card';
import { SectionLabel } from '../../../components/layout/SectionLabel';
import { StackScreen } from '../../../components/layout/StackScreen';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { UndoMergeRow } from '../../../components/rows/UndoMergeRow';
import type { ImportPlan } from '../../../domain/import/planImport';
import { findCurrentSchedule } from '../../../domain/schedules/timing';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLimitedNavigation } from '../../../hooks/useLimitedNavigation';
import type { RootScreenProps } from '../../../navigation/routes';
import { describeRecords } from '../importText';

export function ImportResult({ plan, onUndo }: { plan: ImportPlan; onUndo(): void }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const navigation = useNavigation<RootScreenProps<'Import'>['navigation']>();
  const navigateWithinLimit = useLimitedNavigation();
  const schedules = useAppState((state) => state.schedules);
  const unscheduledCompounds = useAppState((state) => state.compounds).filter(
    ({ id, archivedAt }) =>
      !archivedAt &&
      !findCurrentSchedule(schedules, id) &&
      plan.records.logs.some(({ compoundId }) => compoundId === id),
  );
  const showHistory = () => navigation.popTo('Tabs', { screen: 'History' });
  useAnnouncement(t('import.result.title'));

  return (
    <StackScreen
      title={t('import.title')}
      leadingButton="close"
      onLeadingPress={showHistory}
      footer={<Button label={t('import.result.action')} onPress={showHistory} />}
    >
      <Card isHero>
        <IconHeading
          icon={CircleCheck}
          title={t('import.result.title')}
          caption={t('import.result.message', { items: describeRecords(plan.records, formatter) })}
        />
      </Card>
      {unscheduledCompounds.length > 0 && (
        <>
          <SectionLabel label={t('import.result.schedules')} />
          <RowGroup>
            {unscheduledCompounds.map((compound) => {
              const draft = plan.timingDrafts.get(compound.id);
              return (
                <Row
                  key={compound.id}
                  icon={CalendarPlus}
                  label={formatter.formatCompoundName(compound)}
                  caption={t(draft ? 'import.result.monaSchedule' : 'routines.schedule.add.title')}
                  onPress={() =>
                    navigateWithinLimit({
                      name: 'ScheduleForm',
                      params: { compoundId: compound.id, mode: 'add', draft },
                    })
                  }
                />
              );
            })}
          </RowGroup>
          <Note text={t('import.result.schedulesNote')} />
        </>
      )}
      <UndoMergeRow source="import" onUndo={onUndo} />
    </StackScreen>
  );
}
