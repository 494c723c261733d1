import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, type TextInput, View } from 'react-native';

import { Icon } from '../../../components/content/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { FieldInput } from '../../../components/fields/FieldInput';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { SIZES, SPACING } from '../../../theme/metrics';

type HistorySearchFieldProps = {
  /** Null while the user is not searching. */
  text: string | null;
  onChange(text: string | null): void;
};

export function HistorySearchField({ text, onChange }: HistorySearchFieldProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);

  function endSearch() {
    inputRef.current?.blur();
    onChange(null);
  }

  return (
    <View style={styles.field}>
      <Pressable
        accessible={false}
        focusable={false}
        onPress={() => inputRef.current?.focus()}
        style={styles.target}
      >
        <Icon icon={Search} color="textSecondary" />
        <View style={styles.input}>
          <FieldInput
            ref={inputRef}
            aria-label={t('history.search.label')}
            accessibilityHint={t('history.search.hint')}
            placeholder={t('history.search.label')}
            value={text ?? ''}
            onChangeText={onChange}
            autoFocus={text !== null}
            autoCapitalize="none"
            autoCorrect={false}
            enterKeyHint="search"
          />
        </View>
      </Pressable>
      {text !== null && (
        <IconButton
          icon={X}
          isPlain
          accessibilityLabel={t('history.search.end')}
          onPress={endSearch}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: SIZES.touchTarget / 2,
    backgroundColor: colors.card,
  },
  target: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  input: { flex: 1 },
}));
