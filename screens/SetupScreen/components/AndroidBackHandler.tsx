import { useAndroidBack } from '../../../hooks/useAndroidBack';

/** Takes over Android's back button for as long as it is rendered. */
export function AndroidBackHandler({ onBack }: { onBack(): void }) {
  useAndroidBack(onBack);
  return null;
}
