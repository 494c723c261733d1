import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../controls/Button';
import { FieldError } from '../fields/FieldError';
import { StackScreen } from './StackScreen';

type FormScreenProps = {
  title: string;
  headerTrailing?: ReactNode;
  form: { isBusy: boolean; saveError: string | null };
  onSave(): void;
  children: ReactNode;
};

/** A screen with a close button, and Save below the reason that the last attempt failed. */
export function FormScreen({ title, headerTrailing, form, onSave, children }: FormScreenProps) {
  const { t } = useTranslation();
  return (
    <StackScreen
      title={title}
      leadingButton="close"
      headerTrailing={headerTrailing}
      footer={
        <>
          <FieldError message={form.saveError} />
          <Button label={t('ui.save')} isBusy={form.isBusy} onPress={onSave} />
        </>
      }
    >
      {children}
    </StackScreen>
  );
}
