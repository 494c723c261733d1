import { StackActions, useNavigation, useRoute } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { RootScreenProps } from '../../navigation/routes';
import { SegmentedControl } from '../controls/SegmentedControl';

const FORM_ROUTES = ['LogForm', 'MeasurementForm', 'NoteForm'] as const;

/** Swaps a form that Today's + opened for another, so that an injection takes no extra tap. */
export const RecordKindSwitch = memo(function RecordKindSwitch() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, params } = useRoute<RootScreenProps<(typeof FORM_ROUTES)[number]>['route']>();
  if (!params?.offersKinds) return null;

  function switchForm(nextName: typeof name) {
    if (nextName === name) return;
    navigation.dispatch(StackActions.replace(nextName, { ...params, isSwitched: true }));
  }

  return (
    <SegmentedControl
      isCompact
      accessibilityLabel={t('measurements.kind.label')}
      options={FORM_ROUTES.map((value) => ({ value, label: t(`measurements.kind.${value}`) }))}
      value={name}
      onChange={switchForm}
    />
  );
});
