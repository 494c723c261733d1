import { StackScreen } from '../../components/StackScreen';

export function SettingsScreen() {
  return <StackScreen title="Settings" />;
}
