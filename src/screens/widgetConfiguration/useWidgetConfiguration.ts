import { useEffect, useState } from 'react';
import { formatErrorMessage } from '../../i18n/errorMessages';
import type {
  WidgetConfiguration,
  WidgetConfigurator,
} from '../../widgets/WidgetConfigurator';

export function useWidgetConfiguration(configurator: WidgetConfigurator) {
  const [configuration, setConfiguration] =
    useState<WidgetConfiguration | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [isSaving, setIsSaving] = useState(false);

  useEffect(() => {
    configurator
      .loadConfiguration()
      .then(setConfiguration, error =>
        setErrorMessage(formatErrorMessage(error)),
      );
  }, [configurator]);

  function selectView(paneIndex: number, viewId: string): void {
    if (configuration === null) return;
    const viewIds = configuration.viewIds.map((currentId, index) =>
      index === paneIndex ? viewId : currentId,
    );
    setConfiguration({ ...configuration, viewIds });
  }

  function saveConfiguration(url?: string): void {
    setIsSaving(true);
    configurator
      .saveConfiguration(configuration?.viewIds ?? [], url)
      .catch(error => {
        setErrorMessage(formatErrorMessage(error));
        setIsSaving(false);
      });
  }

  return {
    configuration,
    errorMessage,
    isSaving,
    selectView,
    saveConfiguration,
  };
}
