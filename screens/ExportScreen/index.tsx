import { StackScreen } from '../../components/StackScreen';

export function ExportScreen() {
  return <StackScreen title="Export" />;
}
