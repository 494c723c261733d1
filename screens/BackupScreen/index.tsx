import { StackScreen } from '../../components/StackScreen';

export function BackupScreen() {
  return <StackScreen title="Backup" />;
}
