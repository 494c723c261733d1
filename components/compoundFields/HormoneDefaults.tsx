import { useTranslation } from 'react-i18next';

import { MethodFields } from './MethodFields';
import { SectionLabel } from '../layout/SectionLabel';
import type { CompoundDraftState } from './useCompoundDraft';

export function HormoneDefaults({ state }: { state: CompoundDraftState }) {
  const { t } = useTranslation();
  const { draft, updateDraft } = state;
  return (
    <>
      <SectionLabel label={t('routines.compound.defaults')} />
      <MethodFields
        route={draft.route}
        syringeMl={draft.syringeMl}
        syringeScale={draft.syringeScale}
        hasSyringe={!draft.isPen}
        onChange={updateDraft}
      />
    </>
  );
}
