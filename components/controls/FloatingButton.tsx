import Plus from 'lucide-react-native/icons/plus';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { RADIUS } from '../../theme/metrics';
import { Button } from './Button';

type FloatingButtonProps = { label: string; onPress(): void };

/** Pass it as the `floatingButton` of `TabScreen`, which positions it. */
export function FloatingButton({ label, onPress }: FloatingButtonProps) {
  const styles = useStyles();
  return <Button label={label} icon={Plus} onPress={onPress} style={styles.button} />;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    alignSelf: 'flex-end',
    borderRadius: RADIUS.pill,
    boxShadow: `0 4px 12px ${colors.shadow}`,
  },
}));
