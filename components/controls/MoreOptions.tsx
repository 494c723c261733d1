import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type PropsWithChildren, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

type MoreOptionsProps = PropsWithChildren<{ startsExpanded: boolean }>;

/** A button that gives way to `children`, for fields that most people never need. */
export function MoreOptions({ startsExpanded, children }: MoreOptionsProps) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(startsExpanded);
  if (isExpanded) return children;
  return (
    <Button
      label={t('routines.timing.moreOptions')}
      icon={ChevronDown}
      variant="secondaryText"
      onPress={() => setIsExpanded(true)}
    />
  );
}
