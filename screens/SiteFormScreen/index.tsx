import { StackScreen } from '../../components/StackScreen';

export function SiteFormScreen() {
  return <StackScreen title="SiteForm" leadingButton="close" />;
}
