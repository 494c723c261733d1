import { StackScreen } from '../../components/StackScreen';

export function CompoundFormScreen() {
  return <StackScreen title="CompoundForm" leadingButton="close" />;
}
