import { useState, type ComponentRef, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, type TextInput } from 'react-native';
import { foldSearchText } from '../../core/views/searchTasks';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Divider } from '../Divider';
import type { IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { TextField } from '../TextField';

export interface Option<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

export interface OptionListProps<Value extends string> {
  options: readonly Option<Value>[];
  selectedValue?: Value | null;
  onSelect: (value: Value) => void;
  /** Makes typed text selectable. Returns `null` for text that is no valid value. */
  parseTypedValue?: (text: string) => Value | null;
  searchPlaceholder?: string;
}

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 12;

export function OptionList<Value extends string>({
  options,
  selectedValue,
  onSelect,
  parseTypedValue,
  searchPlaceholder,
  searchRef,
}: OptionListProps<Value> & {
  searchRef: Ref<ComponentRef<typeof TextInput>>;
}) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const typedText = searchText.trim();
  const searchKey = foldSearchText(typedText);
  const visibleOptions = options.filter(option =>
    foldSearchText(option.label).includes(searchKey),
  );
  const typedValue = typedText ? (parseTypedValue?.(typedText) ?? null) : null;
  if (
    typedValue !== null &&
    !visibleOptions.some(option => option.value === typedValue)
  ) {
    visibleOptions.unshift({
      value: typedValue,
      label: t('common.picker.useTypedValue', { value: typedValue }),
      icon: 'add',
    });
  }

  function submitSearch() {
    const value = typedValue ?? visibleOptions[0]?.value;
    if (typedText && value !== undefined) {
      onSelect(value);
    }
  }

  return (
    <>
      {(parseTypedValue ||
        options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH) && (
        <TextField
          ref={searchRef}
          label={t('common.picker.search')}
          placeholder={searchPlaceholder ?? t('common.picker.search')}
          icon="search"
          value={searchText}
          onChangeText={setSearchText}
          onSubmitEditing={submitSearch}
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
          isClearable
          isLabelHidden
          isOnSurface
        />
      )}
      <FlatList
        data={visibleOptions}
        keyExtractor={option => option.value}
        initialNumToRender={16}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={
          typedText ? (
            <AppText color="onSurfaceVariant" style={styles.noMatches}>
              {t('common.picker.noMatches')}
            </AppText>
          ) : undefined
        }
        renderItem={({ item }) => (
          <ListRow
            label={item.label}
            detail={item.detail}
            icon={item.icon}
            isSelected={item.value === selectedValue}
            onPress={() => onSelect(item.value)}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  noMatches: { paddingVertical: spacing.xl, textAlign: 'center' },
});
