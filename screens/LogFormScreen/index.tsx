import { StackScreen } from '../../components/StackScreen';

export function LogFormScreen() {
  return <StackScreen title="LogForm" leadingButton="close" />;
}
