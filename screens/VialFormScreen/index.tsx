import { StackScreen } from '../../components/StackScreen';

export function VialFormScreen() {
  return <StackScreen title="VialForm" leadingButton="close" />;
}
