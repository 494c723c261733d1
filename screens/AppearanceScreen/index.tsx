import { StackScreen } from '../../components/StackScreen';

export function AppearanceScreen() {
  return <StackScreen title="Appearance" />;
}
