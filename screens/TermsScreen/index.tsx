import { StackScreen } from '../../components/StackScreen';

export function TermsScreen() {
  return <StackScreen title="Terms" />;
}
