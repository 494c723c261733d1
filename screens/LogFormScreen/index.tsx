import Plus from 'lucide-react-native/icons/plus';
import Syringe from 'lucide-react-native/icons/syringe';
import { useDeferredValue, useState } from 'react';

import { EmptyState } from '../../components/feedback/EmptyState';
import { MissingRecord } from '../../components/feedback/MissingRecord';
import { StackScreen } from '../../components/layout/StackScreen';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useHasCompound } from '../../hooks/useHasCompound';
import { useSlotContext } from '../../hooks/useSlotContext';
import type { RootScreenProps } from '../../navigation/routes';
import { LogForm } from './components/LogForm';
import { GroupLogForm } from './group/GroupLogForm';
import { getLogFormStart } from './logFormStart';

type LogFormScreenProps = RootScreenProps<'LogForm'>;

/** The form starts again when its route names another log or slot, or the first compound exists. */
export function LogFormScreen(props: LogFormScreenProps) {
  const { logId, compoundId, slot, group } = props.route.params ?? {};
  const hasCompound = useHasCompound();
  return (
    <LogFormContent
      key={JSON.stringify([logId, compoundId, slot, group, hasCompound])}
      {...props}
    />
  );
}

function LogFormContent({ route: { params = {} }, navigation }: LogFormScreenProps) {
  const { t, decimalSeparator } = useFormatter();
  const { state } = useAppStore();
  const [start] = useState(() => getLogFormStart(params, state.getState(), decimalSeparator));
  // Deferred, so that the form does not render its own saved log just before it closes.
  const slotContext = useDeferredValue(useSlotContext());

  if (params.group) {
    return (
      <GroupLogForm
        routines={params.group}
        newVialId={params.newVialId}
        slotContext={slotContext}
      />
    );
  }
  if (start)
    return <LogForm start={start} newVialId={params.newVialId} slotContext={slotContext} />;
  if (params.logId) {
    return (
      <MissingRecord
        screenTitle={t('logForm.editTitle')}
        title={t('logForm.missingEntry.title')}
        message={t('logForm.missingEntry.message')}
      />
    );
  }
  return (
    <StackScreen title={t('logForm.newTitle')} leadingButton="close">
      <EmptyState
        icon={Syringe}
        title={t('logForm.noCompounds.title')}
        message={t('logForm.noCompounds.message')}
        action={{
          label: t('logForm.noCompounds.action'),
          icon: Plus,
          onPress: () => navigation.navigate('CompoundForm'),
        }}
      />
    </StackScreen>
  );
}
