import { StackScreen } from '../../components/StackScreen';

export function RemindersScreen() {
  return <StackScreen title="Reminders" />;
}
