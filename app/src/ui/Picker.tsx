import { mdiCheck, mdiMenuDown } from '@mdi/js';
import { useState } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';
import { AppText } from './AppText';
import { Button } from './Button';
import type { ChoiceProps } from './ChoiceProps';
import { Dialog } from './Dialog';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { TextBox } from './TextBox';
import { useAppTheme } from './theme/theme';
import { layout, spacing } from './theme/tokens';

const MIN_SEARCHABLE_OPTION_COUNT = 13;

/** A field that opens a list of `options`, with a search box when the list is long. */
export function Picker<Value extends string>({
  hint,
  error,
  ...choiceProps
}: ChoiceProps<Value> & FieldFrameProps) {
  const { label, options, value, disabled } = choiceProps;
  const { colors } = useAppTheme();
  const [isOpen, setIsOpen] = useState(false);
  const valueLabel = options.find((option) => option.value === value)?.label ?? (value || 'Choose');
  const borderColor = error === undefined ? colors.outline : colors.error;

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} hint={hint} error={error}>
      <TouchableRipple
        borderless
        role="button"
        aria-label={`${label}: ${valueLabel}`}
        disabled={disabled}
        onPress={openDialog}
        style={[styles.box, { borderColor, backgroundColor: colors.surface }]}
      >
        <>
          <AppText style={styles.value}>{valueLabel}</AppText>
          <Icon path={mdiMenuDown} color={colors.onSurfaceVariant} />
        </>
      </TouchableRipple>
      {isOpen && <PickerDialog {...choiceProps} onClose={() => setIsOpen(false)} />}
    </FieldFrame>
  );
}

export function PickerDialog<Value extends string>({
  label,
  options,
  value,
  onChange,
  onClose,
}: ChoiceProps<Value> & { onClose: () => void }) {
  const { colors } = useAppTheme();
  const [query, setQuery] = useState('');
  const isSearchable = options.length >= MIN_SEARCHABLE_OPTION_COUNT;
  const searchTerm = query.trim().toLowerCase();
  const matches = options.filter((option) => option.label.toLowerCase().includes(searchTerm));

  return (
    <Dialog
      visible
      title={label}
      scrollable={false}
      onDismiss={onClose}
      actions={<Button variant="text" label="Cancel" onPress={onClose} />}
    >
      {isSearchable && (
        <View style={styles.inset}>
          <TextBox
            label="Search"
            inputMode="search"
            autoCorrect={false}
            value={query}
            onChangeText={setQuery}
          />
        </View>
      )}
      <FlatList
        data={matches}
        keyExtractor={(option) => option.value}
        keyboardShouldPersistTaps="handled"
        style={isSearchable && styles.searchableList}
        contentContainerStyle={styles.inset}
        ListEmptyComponent={<AppText tone="muted">Nothing matches. Try fewer letters.</AppText>}
        renderItem={({ item }) => (
          <ListRow
            title={item.label}
            accessibilityLabel={item.value === value ? `${item.label}, selected` : item.label}
            trailing={item.value === value && <Icon path={mdiCheck} color={colors.primary} />}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
          />
        )}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: layout.touchTarget + spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: layout.cornerRadius,
    borderWidth: 1,
  },
  value: { flex: 1 },
  inset: { paddingHorizontal: spacing.xl },
  // A fixed basis stops the dialog from resizing on each keystroke.
  searchableList: { flexBasis: 360 },
});
