import Archive from 'lucide-react-native/icons/archive';
import Merge from 'lucide-react-native/icons/merge';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { SectionLabel } from '../../../components/layout/SectionLabel';
import { RadioRowGroup } from '../../../components/rows/RadioRowGroup';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SwitchRow } from '../../../components/rows/SwitchRow';
import type {
  Routine,
  RoutineChoice,
  RoutinePair,
} from '../../../domain/backup/merge/sameNameRoutines';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { joinDetails } from '../../../utils/format/joinDetails';
import { formatSchedule } from '../../../utils/format/scheduleText';

const SIDES = [
  { side: 'local', icon: Smartphone },
  { side: 'incoming', icon: Archive },
] as const;

type RoutinePairChoiceProps = {
  pair: RoutinePair;
  choice: RoutineChoice | undefined;
  onChange(choice: RoutineChoice | undefined): void;
};

export function RoutinePairChoice({ pair, choice, onChange }: RoutinePairChoiceProps) {
  const formatter = useFormatter();
  const { t, formatCompoundName, formatConcentration, formatRelativeDateTime } = formatter;
  const today = useToday();
  const name = formatCompoundName(pair.local.compound);
  const isMerged = choice !== 'keepBoth';
  const question = t('restore.sameName.question');

  function describeRoutine({ compound, schedule, nextDueAtMs }: Routine): string {
    const { concentrationMgPerMl } = compound;
    const details = joinDetails([
      concentrationMgPerMl !== null && formatConcentration(concentrationMgPerMl),
      formatSchedule(schedule, formatter),
    ]);
    if (!schedule) return details;
    if (nextDueAtMs === null) return `${details}\n${t('restore.sameName.nonePlanned')}`;
    const when = formatRelativeDateTime(nextDueAtMs, today, { isInline: true });
    return `${details}\n${t('restore.sameName.next', { when })}`;
  }

  return (
    <>
      <RowGroup>
        <SwitchRow
          icon={Merge}
          label={t('restore.sameName.merge', { name })}
          caption={isMerged ? t('restore.sameName.merged') : t('restore.sameName.separate')}
          isOn={isMerged}
          onChange={(isOn) => onChange(isOn ? undefined : 'keepBoth')}
        />
      </RowGroup>
      {isMerged && pair.isConflicting && (
        <>
          <SectionLabel label={question} />
          <RadioRowGroup<RoutineChoice>
            accessibilityLabel={`${name}: ${question}`}
            options={SIDES.map(({ side, icon }) => ({
              value: side,
              icon,
              label: t(`restore.sameName.${side}`),
              caption: describeRoutine(pair[side]),
            }))}
            value={choice ?? null}
            onChange={onChange}
          />
        </>
      )}
    </>
  );
}
