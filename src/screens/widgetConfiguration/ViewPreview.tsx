import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { WidgetHero } from '../../components/widget/WidgetHero';
import { WIDGET_SIZES } from '../../components/widget/widgetSizes';
import { WidgetView } from '../../components/widget/WidgetView';
import type { WidgetConfigurator } from '../../widgets/WidgetConfigurator';
import type { WidgetModel } from '../../widgets/WidgetModel';

const { height } = WIDGET_SIZES.medium;

interface ViewPreviewProps {
  configurator: WidgetConfigurator;
  viewId: string;
}

export function ViewPreview({ configurator, viewId }: ViewPreviewProps) {
  const [model, setModel] = useState<WidgetModel | null>(null);

  useEffect(() => {
    let isCurrent = true;
    void configurator
      .loadPreview(viewId, height)
      .catch(() => null)
      .then(loadedModel => isCurrent && setModel(loadedModel));
    return () => {
      isCurrent = false;
    };
  }, [configurator, viewId]);

  return (
    <WidgetHero>
      <View style={{ height }}>
        {model && <WidgetView model={model} width="100%" height={height} />}
      </View>
    </WidgetHero>
  );
}
