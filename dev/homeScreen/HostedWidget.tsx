import { useMemo } from 'react';
import { WIDGET_SIZES } from '../../src/components/widget/widgetSizes';
import { WidgetView } from '../../src/components/widget/WidgetView';
import type { WidgetFamily, WidgetTap } from '../../src/widgets/WidgetModel';
import { runIntent, useWidgetModel } from './useWidgetModel';

interface HostedWidgetProps {
  family: WidgetFamily;
  label: string;
  onOpenLink: (url: string) => void;
}

export function HostedWidget({ family, label, onOpenLink }: HostedWidgetProps) {
  const { width, height } = WIDGET_SIZES[family];
  const request = useMemo(
    () => ({ widgetKey: family, family, viewIds: [], height }),
    [family, height],
  );
  const model = useWidgetModel(request);

  function handleTap(tap: WidgetTap) {
    if (tap.kind === 'link') onOpenLink(tap.url);
    else void runIntent(tap.payload);
  }

  return (
    <figure aria-label={label} className="widget">
      <div style={{ width, height }}>
        {model && (
          <WidgetView
            model={model}
            width={width}
            height={height}
            onTap={handleTap}
          />
        )}
      </div>
      <figcaption>{label}</figcaption>
    </figure>
  );
}
