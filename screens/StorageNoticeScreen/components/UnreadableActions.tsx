import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/controls/Button';
import { FieldError } from '../../../components/fields/FieldError';
import { useActions } from '../../../hooks/useAppStore';
import { useConfirm } from '../../../hooks/useConfirm';
import { useSubmit } from '../../../hooks/useSubmit';
import { SPACING } from '../../../theme/metrics';
import type { ProblemGroup } from '../problemGroups';

export function UnreadableActions({ group: { collection, problems } }: { group: ProblemGroup }) {
  const { t } = useTranslation();
  const actions = useActions();
  const confirm = useConfirm();
  const { submit, isBusy, errorMessage } = useSubmit();
  // A retry that succeeds removes the problem, and this component with it.
  const [hasRetried, setHasRetried] = useState(false);
  const collectionName = t(`storage.collection.${collection}`);

  const retryRead = () =>
    submit(async () => {
      setHasRetried(false);
      await actions.reloadRecords();
      setHasRetried(true);
    });

  async function discardKeys() {
    const isConfirmed = await confirm({
      title: t('storage.discard.title'),
      message: t('storage.discard.message', { collection: collectionName }),
      confirmLabel: t('storage.discard.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await submit(() => Promise.all(problems.map(actions.discardUnreadableKey)));
  }

  return (
    <>
      <FieldError message={errorMessage ?? (hasRetried ? t('storage.stillUnreadable') : null)} />
      <View style={styles.buttons}>
        <Button
          label={t('ui.tryAgain')}
          accessibilityLabel={`${t('ui.tryAgain')}, ${collectionName}`}
          icon={RefreshCw}
          variant="tinted"
          isBusy={isBusy}
          onPress={retryRead}
        />
        <Button
          label={t('storage.discard.action')}
          accessibilityLabel={`${t('storage.discard.action')}, ${collectionName}`}
          variant="dangerText"
          isCompact
          isDisabled={isBusy}
          onPress={discardKeys}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACING.xs } });
