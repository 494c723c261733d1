import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/controls/Button';
import { TaskProgress } from '../../../components/feedback/TaskProgress';
import { FieldError } from '../../../components/fields/FieldError';
import { StackScreen } from '../../../components/layout/StackScreen';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import type { PageProps } from '../useImportReview';

type ReviewScreenProps = PageProps &
  Pick<
    ComponentProps<typeof StackScreen>,
    'title' | 'leadingButton' | 'isScrollable' | 'children'
  > & {
    /** Defaults to "Done", which goes back. */
    action?: { label: string; onPress(): void };
    error?: string | null;
  };

/** The frame of the preview and its pages, with the progress of a running task above the button. */
export function ReviewScreen({ review, onBack, action, error, ...screenProps }: ReviewScreenProps) {
  const { t } = useTranslation();
  const { isBusy, isSaving, fraction, errorMessage } = review;
  const progressLabel = t(isSaving ? 'import.preview.saving' : 'import.preview.updating');

  function goBackUnlessSaving(): void {
    if (!(isBusy && isSaving)) onBack();
  }

  useAndroidBack(goBackUnlessSaving);

  return (
    <StackScreen
      title={t('import.title')}
      {...screenProps}
      onLeadingPress={goBackUnlessSaving}
      footer={
        <>
          <FieldError message={error ?? errorMessage} />
          {isBusy && <TaskProgress label={progressLabel} fraction={fraction} />}
          <Button label={t('ui.done')} onPress={onBack} {...action} isBusy={isBusy} />
        </>
      }
    />
  );
}
