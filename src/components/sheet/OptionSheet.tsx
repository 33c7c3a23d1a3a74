import { useRef, type ComponentRef } from 'react';
import type { TextInput } from 'react-native';
import { OptionList, type OptionListProps } from './OptionList';
import { Sheet, type SheetProps } from './Sheet';

type OptionSheetProps<Value extends string> = OptionListProps<Value> &
  Pick<SheetProps, 'isOpen' | 'title' | 'onClose' | 'onHidden' | 'footer'>;

/** A selection calls `onClose`, then `onSelect`, which may open another sheet. */
export function OptionSheet<Value extends string>({
  isOpen,
  title,
  onClose,
  onHidden,
  footer,
  onSelect,
  ...listProps
}: OptionSheetProps<Value>) {
  const searchRef = useRef<ComponentRef<typeof TextInput>>(null);

  /** `autoFocus` would run before the modal's window can show a keyboard. */
  function focusSearchWithoutOptions() {
    if (listProps.options.length === 0) searchRef.current?.focus();
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      onShown={focusSearchWithoutOptions}
      onHidden={onHidden}
      footer={footer}
      isScrollable={false}
    >
      <OptionList
        {...listProps}
        searchRef={searchRef}
        onSelect={value => {
          onClose();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
