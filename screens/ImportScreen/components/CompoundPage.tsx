import Syringe from 'lucide-react-native/icons/syringe';
import { useRef, useState } from 'react';

import { IconHeading } from '../../../components/content/IconHeading';
import { ChipGroup } from '../../../components/controls/ChipGroup';
import { TextField, type TextFieldHandle } from '../../../components/fields/TextField';
import { Card } from '../../../components/layout/Card';
import { RadioRowGroup } from '../../../components/rows/RadioRowGroup';
import { MAX_NAME_LENGTH } from '../../../constants/limits';
import { PRESET_KEYS } from '../../../constants/presets';
import type { CompoundMatch, CompoundTarget } from '../../../domain/import/matching/matchCompounds';
import { parseName } from '../../../domain/input/fieldValidation';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../../../utils/format/joinDetails';
import { formatFieldError } from '../../../utils/i18n/fieldError';
import { formatRoutineName, quoteText } from '../importText';
import type { QuestionProps } from '../useImportReview';
import { ReviewScreen } from './ReviewScreen';

const KINDS = ['oil', 'peptide'] as const;
const EXCLUDED = 'excluded';

/** A compound's id, the kind of a new compound, or `EXCLUDED`. */
function toOptionValue(target: CompoundTarget): string {
  if (target.type === 'existing') return target.compoundId;
  return target.type === 'new' ? target.kind : EXCLUDED;
}

export function CompoundPage({
  match,
  review,
  onAnswer,
  onBack,
}: QuestionProps & { match: CompoundMatch }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { target } = match;
  const compounds = useAppState((state) => state.compounds);
  const initialValue = target && toOptionValue(target);
  const [value, setValue] = useState(initialValue);
  const [name, setName] = useState(target?.type === 'new' ? target.name : match.name);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const nameRef = useRef<TextFieldHandle>(null);
  const kind = KINDS.find((candidate) => candidate === value);
  const parsedName = parseName(name);
  const title = match.name
    ? t('import.compound.question', { name: quoteText(match.name, formatter) })
    : t('import.compound.unnamedQuestion');

  function getTarget(): CompoundTarget | null {
    if (kind) return parsedName.ok ? { type: 'new', kind, name: parsedName.value } : null;
    if (value === null) return null;
    return value === EXCLUDED ? { type: 'excluded' } : { type: 'existing', compoundId: value };
  }

  async function submitAnswer() {
    setHasSubmitted(true);
    const chosenTarget = getTarget();
    if (!chosenTarget) nameRef.current?.focus();
    else if (await review.setCompoundTarget(match.key, chosenTarget)) onAnswer();
  }

  const options = [
    ...compounds
      .filter(({ id, archivedAt }) => !archivedAt || id === initialValue)
      .map((compound) => ({ value: compound.id, label: formatRoutineName(compound, formatter) })),
    ...KINDS.map((option) => ({
      value: option,
      label: t(`import.compound.${option}`),
      caption: t(`import.compound.${option}Caption`),
    })),
    { value: EXCLUDED, label: t('import.compound.exclude') },
  ];
  const presetNames = PRESET_KEYS.map((key) => t(`format.preset.${key}`));
  const nameError = kind ? formatFieldError(parsedName, formatter) : null;

  return (
    <ReviewScreen
      review={review}
      onBack={onBack}
      action={{ label: t('routines.setup.continue'), onPress: submitAnswer }}
      error={hasSubmitted && value === null ? t('import.compound.unanswered') : null}
    >
      <Card>
        <IconHeading
          icon={Syringe}
          title={title}
          caption={joinDetails([
            !match.name && match.sheetName,
            t('import.rowCount', { count: match.rowCount }),
            !match.name && t('import.compound.unnamedNote'),
          ])}
        />
      </Card>
      <RadioRowGroup
        accessibilityLabel={title}
        options={options}
        value={value}
        onChange={setValue}
      />
      {kind && (
        <TextField
          ref={nameRef}
          label={t('import.compound.name')}
          value={name}
          onChangeText={setName}
          characterLimit={MAX_NAME_LENGTH}
          autoCorrect={false}
          error={hasSubmitted ? nameError : null}
        />
      )}
      {kind === 'oil' && (
        <ChipGroup
          accessibilityLabel={t('format.kind.oil')}
          options={presetNames.map((label) => ({ value: label, label }))}
          value={name}
          onChange={setName}
        />
      )}
    </ReviewScreen>
  );
}
