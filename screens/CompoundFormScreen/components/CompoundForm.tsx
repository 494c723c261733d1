import { Banner } from '../../../components/feedback/Banner';
import { Button } from '../../../components/controls/Button';
import { ColorField } from '../../../components/compoundFields/ColorField';
import { CompoundFields } from '../../../components/compoundFields/CompoundFields';
import { SitesField } from '../../../components/compoundFields/SitesField';
import { FieldError } from '../../../components/fields/FieldError';
import { Note } from '../../../components/content/Note';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { SegmentedControl } from '../../../components/controls/SegmentedControl';
import { StackScreen } from '../../../components/layout/StackScreen';
import { selectKind } from '../../../domain/compounds/compoundDraft';
import { isPlaceholderCompound } from '../../../domain/compounds/placeholderCompounds';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useToday } from '../../../hooks/useToday';
import { type Compound, CompoundSchema } from '../../../types/compound';
import { formatUpcomingAmount } from '../../../utils/format/planText';
import { useCompoundForm } from '../useCompoundForm';

export function CompoundForm({ compound }: { compound: Compound | undefined }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const today = useToday();
  const { state, isBusy, errorMessage, saveCompound } = useCompoundForm(compound);
  const { draft, updateDraft } = state;
  const isPlaceholder = compound !== undefined && isPlaceholderCompound(compound);
  const hasLogs = useAppState(({ logIndex }) =>
    Boolean(compound && logIndex.byCompoundId.has(compound.id)),
  );
  const amountHint = compound && formatUpcomingAmount(compound, today, formatter);

  return (
    <StackScreen
      title={t(compound ? 'routines.compound.editTitle' : 'routines.compound.addTitle')}
      leadingButton="close"
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label={t('ui.save')} isBusy={isBusy} onPress={saveCompound} />
        </>
      }
    >
      {isPlaceholder && (
        <Banner
          title={t('routines.compound.incompleteTitle')}
          text={t('routines.compound.incompleteText')}
        />
      )}
      {hasLogs ? (
        <RowGroup>
          <Row
            label={
              compound?.presetKey
                ? t(`format.preset.${compound.presetKey}`)
                : t(`format.kind.${draft.kind}`)
            }
            caption={t('routines.compound.fixedKind')}
          />
        </RowGroup>
      ) : (
        <SegmentedControl
          accessibilityLabel={t('routines.compound.kind')}
          options={CompoundSchema.entries.kind.options.map((value) => ({
            value,
            label: t(`format.kind.${value}`),
          }))}
          value={draft.kind}
          onChange={(kind) => updateDraft(selectKind(draft, kind))}
        />
      )}
      <CompoundFields
        amountHint={amountHint}
        state={state}
        isPresetFixed={hasLogs && !isPlaceholder}
      />
      <SitesField state={state} />
      <ColorField state={state} />
      {hasLogs && draft.kind === 'oil' && <Note text={t('routines.compound.forwardOnly')} />}
    </StackScreen>
  );
}
