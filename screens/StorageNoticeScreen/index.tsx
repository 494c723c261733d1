import { StackScreen } from '../../components/StackScreen';

export function StorageNoticeScreen() {
  return <StackScreen title="StorageNotice" />;
}
