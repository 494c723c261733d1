import { StackScreen } from '../../components/StackScreen';

export function ScheduleFormScreen() {
  return <StackScreen title="ScheduleForm" leadingButton="close" />;
}
