import { StackScreen } from '../../components/StackScreen';

export function SetupScreen() {
  return <StackScreen title="Setup" leadingButton="close" />;
}
