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
  return (
    <Sheet
      isOpen={isOpen}
      title={title}
      onClose={onClose}
      onHidden={onHidden}
      footer={footer}
      isScrollable={false}
    >
      <OptionList
        {...listProps}
        onSelect={value => {
          onClose();
          onSelect(value);
        }}
      />
    </Sheet>
  );
}
