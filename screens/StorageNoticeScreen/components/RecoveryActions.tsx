import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { FieldError } from '../../../components/fields/FieldError';
import { useActions } from '../../../hooks/useAppStore';
import { useSubmit } from '../../../hooks/useSubmit';
import type { ProblemGroup } from '../problemGroups';

export function RecoveryActions({ group: { collection, problems } }: { group: ProblemGroup }) {
  const { t } = useTranslation();
  const actions = useActions();
  const { submit, isBusy, errorMessage } = useSubmit();

  return (
    <>
      <FieldError message={errorMessage} />
      {problems.map((problem, index) => {
        const label =
          problems.length === 1
            ? t('storage.shareCopy')
            : t('storage.shareNumberedCopy', { number: index + 1 });
        return (
          <Button
            key={problem.storageKey}
            label={label}
            accessibilityLabel={`${label}, ${t(`storage.collection.${collection}`)}`}
            icon={Share}
            variant="tinted"
            isBusy={isBusy}
            onPress={() => submit(() => actions.shareRecoveryCopy(problem))}
          />
        );
      })}
    </>
  );
}
