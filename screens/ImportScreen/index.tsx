import { useState } from 'react';

import type { ImportPlan } from '../../domain/import/planImport';
import type { PickedImport } from '../../store/actions/importActions';
import { ImportResult } from './components/ImportResult';
import { ImportReview } from './components/ImportReview';
import { ImportStart } from './components/ImportStart';

export function ImportScreen() {
  const [picked, setPicked] = useState<PickedImport | null>(null);
  const [importedPlan, setImportedPlan] = useState<ImportPlan | null>(null);

  if (!picked) return <ImportStart onPick={setPicked} />;
  if (importedPlan)
    return <ImportResult plan={importedPlan} onUndo={() => setImportedPlan(null)} />;
  return (
    <ImportReview picked={picked} onCancel={() => setPicked(null)} onImport={setImportedPlan} />
  );
}
