import { createContext, useContext, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import type { WidgetTap } from '../../widgets/WidgetModel';
import { Touchable } from '../Touchable';

/** `undefined` in a widget that is only an illustration. */
export const TapHandlerContext = createContext<
  ((tap: WidgetTap) => void) | undefined
>(undefined);

interface TapTargetProps extends Pick<
  ViewProps,
  'role' | 'aria-label' | 'aria-checked' | 'style'
> {
  tap: WidgetTap | null;
  children: ReactNode;
}

export function TapTarget({
  tap,
  style,
  children,
  ...accessibilityProps
}: TapTargetProps) {
  const handleTap = useContext(TapHandlerContext);
  if (!handleTap || (!tap && accessibilityProps.role !== 'checkbox')) {
    return <View style={style}>{children}</View>;
  }
  return (
    <Touchable
      {...accessibilityProps}
      disabled={!tap}
      onPress={() => tap && handleTap(tap)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
