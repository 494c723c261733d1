import { AppText } from '../../../components/content/AppText';
import { AfterFirstFrame } from '../../../components/layout/AfterFirstFrame';
import { StackScreen } from '../../../components/layout/StackScreen';
import { RowGroup } from '../../../components/rows/RowGroup';
import { WhenRow } from '../../../components/rows/WhenRow';
import { useAppState } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { NoteRow } from '../components/NoteRow';
import { SaveFooter } from '../components/SaveFooter';
import { AddRoutineRow } from './AddRoutineRow';
import { AmountRow } from './AmountRow';
import { GroupCountsForRow, GroupVialsRow } from './GroupDetailRows';
import { GroupSites } from './GroupSites';
import { type GroupFormRow, type GroupLogFormProps, useGroupLogForm } from './useGroupLogForm';

/** Logs several routines at once. The time and the note apply to all of them. */
export function GroupLogForm(props: GroupLogFormProps) {
  const { t, formatCompoundName, formatList } = useFormatter();
  const { scrollRef, rows, errors, otherLogs, ...form } = useGroupLogForm(props);
  const otherCompounds = useAppState((state) => state.compounds).filter(
    ({ id, archivedAt }) => !archivedAt && rows.every(({ compound }) => compound.id !== id),
  );
  const scheduledRows = rows.filter(({ slotSelection }) =>
    slotSelection.answers.some(({ slot }) => slot),
  );

  const formatNames = (items: GroupFormRow[]) =>
    formatList(items.map(({ compound }) => formatCompoundName(compound)));
  const omittedRows = rows.filter(({ isOmitted }) => isOmitted);
  const omitted = { names: formatNames(omittedRows), count: omittedRows.length };
  const savedMessage =
    omittedRows.length > 0
      ? t('logGroup.loggedSome', {
          ...omitted,
          loggedNames: formatNames(rows.filter(({ isOmitted }) => !isOmitted)),
        })
      : t('logGroup.loggedAll', { total: rows.length });

  return (
    <StackScreen
      title={t('logGroup.title')}
      leadingButton="close"
      scrollRef={scrollRef}
      footer={
        <>
          {omittedRows.length > 0 && (
            <AppText variant="caption" color="textSecondary" align="center">
              {t('logGroup.omitted', omitted)}
            </AppText>
          )}
          <SaveFooter
            editedLog={null}
            savedMessage={savedMessage}
            validateForm={form.validateForm}
            allowLeaving={form.allowLeaving}
          />
        </>
      }
    >
      <RowGroup>
        {rows.map((row, index) => (
          <AmountRow
            key={row.logId}
            row={row}
            logDate={form.logDate}
            otherLogs={otherLogs}
            amountRef={(field) => form.registerAmountField(index, field)}
            onNext={index < rows.length - 1 ? () => form.focusAmount(index + 1) : undefined}
            autoFocus={index === 0 || index >= props.routines.length}
          />
        ))}
        {otherCompounds.length > 0 && (
          <AddRoutineRow compounds={otherCompounds} onAdd={form.addCompound} />
        )}
      </RowGroup>
      <AfterFirstFrame>
        <GroupSites
          rows={rows}
          isSameSite={form.isSameSite}
          otherLogs={otherLogs}
          onSameSiteChange={form.changeSameSite}
          onSharedSiteChange={form.changeSharedSite}
        />
        <RowGroup>
          <WhenRow
            isTimeKnown
            takenAtMs={form.takenAtMs}
            error={errors.time}
            onChange={form.changeTime}
          />
          {scheduledRows.length > 0 && <GroupCountsForRow rows={scheduledRows} />}
          <GroupVialsRow rows={rows} />
          <NoteRow
            note={form.noteText}
            error={errors.note}
            onChange={({ note = '' }) => form.changeNote(note)}
          />
        </RowGroup>
      </AfterFirstFrame>
    </StackScreen>
  );
}
