import { StackScreen } from '../../components/StackScreen';

export function DisclaimerScreen() {
  return <StackScreen title="Disclaimer" />;
}
