import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { summarizeView } from '../../i18n/viewLabels';
import { spacing } from '../../theme/metrics';
import type { WidgetConfiguration } from '../../widgets/WidgetConfigurator';

interface ViewChoicesProps {
  configuration: WidgetConfiguration;
  onSelect: (paneIndex: number, viewId: string) => void;
}

export function ViewChoices({
  configuration: { views, viewIds },
  onSelect,
}: ViewChoicesProps) {
  const { t } = useTranslation();
  const paneLabels =
    viewIds.length === 1
      ? [t('android.configuration.view')]
      : [
          t('android.configuration.firstView'),
          t('android.configuration.secondView'),
        ];
  return (
    <>
      {paneLabels.map((paneLabel, paneIndex) => (
        <Fragment key={paneLabel}>
          <SectionLabel>{paneLabel}</SectionLabel>
          <ListCard>
            {views.map(view => (
              <ListRow
                key={view.id}
                label={view.name}
                detail={summarizeView(view)}
                isSelected={view.id === viewIds[paneIndex]}
                onPress={() => onSelect(paneIndex, view.id)}
              />
            ))}
          </ListCard>
        </Fragment>
      ))}
      {views.length > 1 && (
        <AppText variant="caption" color="onSurfaceVariant" style={styles.hint}>
          {t('android.configuration.hint')}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({ hint: { paddingHorizontal: spacing.sm } });
