import { StackScreen } from '../../components/StackScreen';

export function PaywallScreen() {
  return <StackScreen title="Paywall" leadingButton="close" />;
}
