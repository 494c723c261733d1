import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AfterFirstFrame } from '../../../components/layout/AfterFirstFrame';
import { Card } from '../../../components/layout/Card';
import { IconButton } from '../../../components/controls/IconButton';
import { RecordKindSwitch } from '../../../components/measurement/RecordKindSwitch';
import { RowGroup } from '../../../components/rows/RowGroup';
import { WhenRow } from '../../../components/rows/WhenRow';
import { StackScreen } from '../../../components/layout/StackScreen';
import { getPlanDate } from '../../../domain/compounds/planChanges';
import { useDeleteLog } from '../../../hooks/useDeleteLog';
import { SPACING } from '../../../theme/metrics';
import type { InjectionLog } from '../../../types/injectionLog';
import { type LogFormProps, useLogForm } from '../useLogForm';
import { AlreadyLoggedBanner } from './AlreadyLoggedBanner';
import { CompoundHeader } from './CompoundHeader';
import { ConcentrationRow } from './ConcentrationRow';
import { CountsForRow } from './CountsForRow';
import { HormoneFields } from './HormoneFields';
import { NoteRow } from './NoteRow';
import { PeptideFields } from './PeptideFields';
import { SaveFooter } from './SaveFooter';
import { SiteCard } from './SiteCard';
import { VialBanners } from './VialBanners';
import { VialChangeBanner } from './VialChangeBanner';
import { VialRow } from './VialRow';

export const LogForm = memo(function LogForm(props: LogFormProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deleteLog = useDeleteLog();
  const { scrollRef, amountRef, ...form } = useLogForm(props);
  const { draft, compound, otherLogs, errors, slotSelection, vialSelection, updateDraft } = form;
  const { editedLog } = props.start;
  const isNewLog = editedLog === null;
  const volumeMl = form.amount?.volumeMl ?? null;
  const { concentrationMgPerMl } = form.amountRules;
  const vial = vialSelection.statusWithoutLog?.vial;
  const [isEditingConcentration, setIsEditingConcentration] = useState(false);
  const editConcentration = useCallback(() => setIsEditingConcentration(true), []);
  // Otherwise the volume tile states it, and a tap on the tile edits it.
  const showsConcentration =
    isEditingConcentration ||
    concentrationMgPerMl === null ||
    concentrationMgPerMl !== (vial?.concentrationMgPerMl ?? concentrationMgPerMl);
  const amountProps = {
    draft,
    amountRef,
    error: errors.amount,
    autoFocus: isNewLog,
    onChange: updateDraft,
  };

  async function handleDelete(log: InjectionLog) {
    if (!(await deleteLog(log))) return;
    form.allowLeaving();
    navigation.goBack();
  }

  return (
    <StackScreen
      title={t(isNewLog ? 'logForm.newTitle' : 'logForm.editTitle')}
      leadingButton="close"
      headerTrailing={
        editedLog && (
          <IconButton
            icon={Trash2}
            accessibilityLabel={t('logForm.deleteEntry')}
            onPress={() => void handleDelete(editedLog)}
          />
        )
      }
      scrollRef={scrollRef}
      footer={
        <SaveFooter
          editedLog={editedLog}
          savedMessage={t(isNewLog ? 'logForm.logged' : 'logForm.updated')}
          validateForm={form.validateForm}
          allowLeaving={form.allowLeaving}
        />
      }
    >
      <RecordKindSwitch />
      <AlreadyLoggedBanner selection={slotSelection} />
      {isNewLog && draft.concentrationText === undefined && (
        <VialChangeBanner
          compoundId={compound.id}
          selection={vialSelection}
          concentrationMgPerMl={concentrationMgPerMl}
        />
      )}
      {/* Above the amount, where the keyboard cannot cover them. */}
      <VialBanners
        compoundId={compound.id}
        selection={vialSelection}
        logDate={form.logDate}
        drawnMl={volumeMl === null ? null : volumeMl + form.amountRules.deadSpaceMl}
        onChange={updateDraft}
      />
      <Card style={styles.amountCard}>
        <CompoundHeader
          compound={compound}
          otherLogs={otherLogs}
          isNewLog={isNewLog}
          planDate={getPlanDate(form.logDate, slotSelection.selectedSlot?.slotKey)}
          onChange={form.changeCompound}
        />
        {form.amountRules.isHormone ? (
          <HormoneFields
            {...amountProps}
            concentrationMgPerMl={concentrationMgPerMl}
            amount={form.amount}
            usualAmountMg={form.usualAmountMg}
            isPen={compound.isPen}
            onEditConcentration={editConcentration}
          />
        ) : (
          <PeptideFields key={compound.id} {...amountProps} />
        )}
      </Card>
      <AfterFirstFrame>
        <SiteCard
          siteId={draft.siteId}
          compound={compound}
          otherLogs={otherLogs}
          isNewLog={isNewLog}
          onChange={updateDraft}
        />
        <RowGroup>
          <WhenRow
            isTimeKnown={draft.isTimeKnown}
            startsOpen={props.start.opensTimePicker}
            takenAtMs={form.takenAtMs}
            error={errors.time}
            onChange={form.changeTime}
          />
          {slotSelection.answers.some(({ slot }) => slot) && (
            <CountsForRow selection={slotSelection} onChange={updateDraft} />
          )}
          <VialRow compoundId={compound.id} selection={vialSelection} onChange={updateDraft} />
          {form.amountRules.isHormone && showsConcentration && (
            <ConcentrationRow
              concentrationMgPerMl={concentrationMgPerMl}
              typedText={draft.concentrationText}
              isEditing={isEditingConcentration}
              vial={vial}
              error={errors.concentration}
              onEdit={editConcentration}
              onChange={updateDraft}
            />
          )}
          <NoteRow note={draft.note} error={errors.note} onChange={updateDraft} />
        </RowGroup>
      </AfterFirstFrame>
    </StackScreen>
  );
});

const styles = StyleSheet.create({
  amountCard: { gap: SPACING.md },
});
