import type { FlashListRef } from '@shopify/flash-list';
import upperFirst from 'lodash/upperFirst';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { IconHeading } from '../../components/content/IconHeading';
import { Button } from '../../components/controls/Button';
import { MissingRecord } from '../../components/feedback/MissingRecord';
import { FieldError } from '../../components/fields/FieldError';
import { TextField } from '../../components/fields/TextField';
import { Card } from '../../components/layout/Card';
import { SectionLabel } from '../../components/layout/SectionLabel';
import { StackScreen } from '../../components/layout/StackScreen';
import { getRoutineIcon } from '../../components/routine/routineIcons';
import { CheckboxRow } from '../../components/rows/CheckboxRow';
import { DateRow } from '../../components/rows/DateRow';
import { RowGroup } from '../../components/rows/RowGroup';
import { RowList } from '../../components/rows/RowList';
import { MIN_DATE } from '../../constants/limits';
import type { EarlierDate } from '../../domain/import/earlierInjections';
import { addDays } from '../../domain/time/localTime';
import { useAppState } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useToday } from '../../hooks/useToday';
import type { RootScreenProps } from '../../navigation/routes';
import { findById } from '../../store/recordLists';
import type { Compound } from '../../types/compound';
import { useEarlierInjections } from './useEarlierInjections';

export function EarlierInjectionsScreen({ route }: RootScreenProps<'EarlierInjections'>) {
  const { t } = useTranslation();
  const compound = useAppState((state) => findById(state.compounds, route.params.compoundId));
  if (compound && !compound.archivedAt) return <EarlierInjectionsForm compound={compound} />;
  return (
    <MissingRecord
      title={t('routines.missing.title')}
      message={t('routines.missing.message')}
      screenTitle={t('import.earlier.title')}
    />
  );
}

function EarlierInjectionsForm({ compound }: { compound: Compound }) {
  const { t, formatCompoundName, formatDate, formatUnit } = useFormatter();
  const yesterday = addDays(useToday(), -1);
  const { form, unit, earlierDates, tickedCount, toggleDate, addInjections } =
    useEarlierInjections(compound);
  const { firstDate, amountText, untickedKeys } = form.draft;
  const listRef = useRef<FlashListRef<EarlierDate>>(null);

  function submitForm() {
    // The amount's error would be out of view above a long list.
    if (form.input === null) listRef.current?.scrollToTop();
    addInjections();
  }

  const header = (
    <>
      <Card>
        <IconHeading
          icon={getRoutineIcon(compound)}
          tone={compound.color}
          title={formatCompoundName(compound)}
          caption={t('import.earlier.note')}
        />
      </Card>
      <RowGroup>
        <DateRow
          label={t('import.earlier.firstDate')}
          value={firstDate}
          emptyLabel={t('ui.choose')}
          defaultValue={yesterday}
          minimumDate={MIN_DATE}
          maximumDate={yesterday}
          error={firstDate && earlierDates.length === 0 ? t('import.earlier.noDates') : null}
          onChange={(date) => form.updateDraft({ firstDate: date })}
        />
      </RowGroup>
      <TextField
        {...form.getFieldProps('amount')}
        label={
          unit
            ? t('import.earlier.amountIn', { unit: formatUnit(unit) })
            : t('import.earlier.amount')
        }
        value={amountText}
        onChangeText={(text) => form.updateDraft({ amountText: text })}
        keyboardType={compound.kind === 'oil' ? 'decimal-pad' : 'default'}
        autoCapitalize="none"
        autoCorrect={false}
      />
      {earlierDates.length > 0 && <SectionLabel label={t('import.earlier.dates')} />}
    </>
  );

  return (
    <StackScreen
      title={t('import.earlier.title')}
      leadingButton="close"
      isScrollable={false}
      footer={
        <>
          <FieldError message={form.saveError} />
          <Button
            label={
              tickedCount > 0
                ? t('import.earlier.action', { count: tickedCount })
                : t('import.earlier.emptyAction')
            }
            isDisabled={tickedCount === 0}
            isBusy={form.isBusy}
            onPress={submitForm}
          />
        </>
      }
    >
      <RowList
        ref={listRef}
        items={earlierDates}
        header={header}
        renderRow={({ key, date, index }) => (
          <CheckboxRow
            label={upperFirst(formatDate(date, 'full'))}
            caption={index > 0 ? t('import.earlier.laterTime', { number: index + 1 }) : undefined}
            isChecked={!untickedKeys.includes(key)}
            onPress={() => toggleDate(key)}
          />
        )}
      />
    </StackScreen>
  );
}
