import Trash2 from 'lucide-react-native/icons/trash-2';

import { Row } from './Row';
import { RowGroup } from './RowGroup';

/** The card at the end of a form that deletes its record. */
export function DeleteRow({ label, onPress }: { label: string; onPress(): void }) {
  return (
    <RowGroup>
      <Row icon={Trash2} label={label} isDanger onPress={onPress} />
    </RowGroup>
  );
}
