import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../controls/SegmentedControl';
import type { BodyView } from './bodyGeometry';

const BODY_VIEWS: BodyView[] = ['front', 'back'];

type BodyViewControlProps = { view: BodyView; onChange(view: BodyView): void };

export function BodyViewControl({ view, onChange }: BodyViewControlProps) {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      accessibilityLabel={t('ui.body.view')}
      options={BODY_VIEWS.map((value) => ({ value, label: t(`ui.body.${value}`) }))}
      value={view}
      onChange={onChange}
    />
  );
}
