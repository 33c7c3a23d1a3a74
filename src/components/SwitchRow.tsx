import { Switch } from 'react-native';
import { usePalette } from '../theme/usePalette';
import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Pick<
  ListRowProps,
  'label' | 'icon' | 'detail'
> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  const colors = usePalette();
  return (
    <ListRow
      {...rowProps}
      control={
        <Switch
          aria-label={rowProps.label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ false: colors.outline, true: colors.primary }}
          thumbColor={colors.surface}
        />
      }
    />
  );
}
