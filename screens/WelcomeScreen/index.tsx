import { Button } from '../../components/Button';
import { StackScreen } from '../../components/StackScreen';
import { useActions } from '../../hooks/useAppStore';
import { useSubmitWithSnackbar } from '../../hooks/useSubmit';

export function WelcomeScreen() {
  const actions = useActions();
  const { submit, isBusy } = useSubmitWithSnackbar();
  const acceptDisclaimer = () => submit(() => actions.updateSettings({ disclaimerAccepted: true }));
  return (
    <StackScreen
      title="Welcome"
      leadingButton="none"
      footer={<Button label="I understand" isBusy={isBusy} onPress={acceptDisclaimer} />}
    />
  );
}
