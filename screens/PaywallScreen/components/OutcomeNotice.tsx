import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '../../../components/feedback/Banner';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import type { TransactionOutcome } from '../useTransaction';

const TONE_BY_OUTCOME = {
  cancelled: 'info',
  pending: 'info',
  nothingToRestore: 'warning',
  timeout: 'danger',
  unavailable: 'danger',
} as const;

type OutcomeNoticeProps = { outcome: TransactionOutcome; onLayout(): void };

export function OutcomeNotice({ outcome, onLayout }: OutcomeNoticeProps) {
  const { t } = useTranslation();
  const title = t(`paywall.notice.${outcome}.title`);
  useAnnouncement(title);
  return (
    <View onLayout={onLayout}>
      <Banner
        tone={TONE_BY_OUTCOME[outcome]}
        title={title}
        text={t(`paywall.notice.${outcome}.text`)}
      />
    </View>
  );
}
