import { type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';

import { Icon } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { MIN_TOUCH_SIZE, RADII, SPACING, TYPOGRAPHY } from '@/constants/theme';
import { createStylesHook, useTheme } from '@/hooks/useTheme';

const MAX_QUERY_LENGTH = 100;

interface SearchFieldProps {
  value: string;
  autoFocus?: boolean;
  onChange(value: string): void;
  onSubmit(): void;
}

export function SearchField({ value, autoFocus, onChange, onSubmit }: SearchFieldProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  const styles = useStyles();
  const inputRef = useRef<TextInput>(null);
  const [isFocused, setIsFocused] = useState(false);

  function clearText(): void {
    onChange('');
    inputRef.current?.focus();
  }

  return (
    <View style={[styles.field, isFocused && styles.focusedField]}>
      <Icon name="search" colour="textSecondary" />
      <TextInput
        ref={inputRef}
        role="searchbox"
        aria-label={t('search.field.label')}
        placeholder={t('search.field.placeholder')}
        placeholderTextColor={colours.textSecondary}
        cursorColor={colours.accent}
        value={value}
        maxLength={MAX_QUERY_LENGTH}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        enterKeyHint="search"
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label={t('search.field.clear')}
          colour="textSecondary"
          onPress={clearText}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colours }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    paddingLeft: SPACING.md,
    borderRadius: RADII.control,
    borderCurve: 'continuous',
    borderWidth: SPACING.xxs,
    borderColor: colours.surface,
    backgroundColor: colours.surface,
  },
  focusedField: { borderColor: colours.accent },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.sm,
    // No `lineHeight`: iOS draws the text of a single-line input off centre with one.
    fontFamily: TYPOGRAPHY.body.fontFamily,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: colours.text,
    // The field's border indicates the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
