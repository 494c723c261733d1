import PackageOpen from 'lucide-react-native/icons/package-open';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useState } from 'react';
import { View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { getVialIcon } from '../../../components/routine/routineIcons';
import { RadioRow } from '../../../components/rows/RadioRow';
import { Row } from '../../../components/rows/Row';
import { RowGroup } from '../../../components/rows/RowGroup';
import { Sheet, SHEET_ROWS_STYLE } from '../../../components/overlays/Sheet';
import type { VialSelection } from '../../../domain/logs/vialSelection';
import { useAppState } from '../../../hooks/useAppStore';
import { useToday } from '../../../hooks/useToday';
import { useVialFormatter } from '../../../hooks/useVialFormatter';
import { findById } from '../../../store/recordLists';
import { joinDetails } from '../../../utils/format/joinDetails';
import {
  formatVialConcentration,
  formatVialDates,
  formatVialState,
} from '../../../utils/format/vialText';
import type { UpdateLogDraft } from '../useLogDraft';
import { useVialChoice } from '../useVialChoice';

type VialRowProps = {
  /** The routine's name, where the form has a vial for each of several. */
  label?: string;
  compoundId: string;
  selection: VialSelection;
  onChange: UpdateLogDraft;
};

export const VialRow = memo(function VialRow({
  label,
  compoundId,
  selection,
  onChange,
}: VialRowProps) {
  const {
    vialId,
    linkableVials,
    sealedVials: [sealedVial],
  } = selection;
  const formatter = useVialFormatter(compoundId);
  const { t, formatVialRemainder } = formatter;
  const compound = useAppState((state) => findById(state.compounds, compoundId));
  const today = useToday();
  const choice = useVialChoice(compoundId, onChange);
  const [isPicking, setIsPicking] = useState(false);

  function formatValue(): string {
    const status = linkableVials.find(({ vial }) => vial.id === vialId);
    if (status) return formatVialRemainder(status);
    return t(vialId === null ? 'logForm.vial.none' : 'logForm.vial.missing');
  }

  function chooseVial(chosenVialId: string | null) {
    setIsPicking(false);
    choice.chooseVial(chosenVialId);
  }

  return (
    <>
      <Row
        icon={getVialIcon(compound)}
        label={label ?? t('logForm.vial.label')}
        value={formatValue()}
        onPress={() => setIsPicking(true)}
      />
      <Sheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        title={label ?? t('logForm.vial.label')}
      >
        <View role="radiogroup" aria-label={t('logForm.vial.label')} style={SHEET_ROWS_STYLE}>
          <RowGroup>
            {linkableVials.map((status) => {
              const { opened, expiry } = formatVialDates(status, today, formatter);
              return (
                <RadioRow
                  key={status.vial.id}
                  label={formatVialRemainder(status)}
                  value={formatVialState(status, formatter) ?? undefined}
                  caption={joinDetails([
                    formatVialConcentration(status.vial, formatter),
                    opened,
                    expiry,
                  ])}
                  isSelected={status.vial.id === vialId}
                  onPress={() => chooseVial(status.vial.id)}
                />
              );
            })}
            <RadioRow
              label={t('logForm.vial.none')}
              isSelected={vialId === null}
              onPress={() => chooseVial(null)}
            />
          </RowGroup>
        </View>
        {sealedVial && (
          <Button
            label={t('supplies.openNext')}
            icon={PackageOpen}
            variant="tinted"
            onPress={() => {
              setIsPicking(false);
              choice.openSealedVial(sealedVial);
            }}
          />
        )}
        <Button
          label={t('logForm.vial.add')}
          icon={Plus}
          variant="tinted"
          onPress={() => {
            setIsPicking(false);
            choice.addVial();
          }}
        />
      </Sheet>
    </>
  );
});
