import { StackScreen } from '../../components/StackScreen';

export function VialCorrectionScreen() {
  return <StackScreen title="VialCorrection" leadingButton="close" />;
}
