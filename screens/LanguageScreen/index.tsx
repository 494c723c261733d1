import { StackScreen } from '../../components/StackScreen';

export function LanguageScreen() {
  return <StackScreen title="Language" />;
}
