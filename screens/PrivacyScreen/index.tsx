import { StackScreen } from '../../components/StackScreen';

export function PrivacyScreen() {
  return <StackScreen title="Privacy" />;
}
