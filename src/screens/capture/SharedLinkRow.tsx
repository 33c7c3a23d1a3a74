import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { shortenUrl } from '../../core/capture/sharedItem';
import type { CaptureLink } from '../../core/capture/types';
import { radius, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/usePalette';

interface SharedLinkRowProps {
  link: CaptureLink;
  onRemove: () => void;
}

export function SharedLinkRow({ link, onRemove }: SharedLinkRowProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isMail = link.kind === 'mail';
  const source = isMail ? t('capture.mailMessage') : shortenUrl(link.url);
  return (
    <View style={styles.row}>
      <Icon name={isMail ? 'mail' : 'link'} color="primary" size={20} />
      <View style={styles.labels}>
        <AppText variant="bodyStrong" numberOfLines={3}>
          {link.title}
        </AppText>
        {source !== link.title && (
          <AppText variant="caption" color="onSurfaceVariant" numberOfLines={1}>
            {source}
          </AppText>
        )}
      </View>
      <IconButton
        icon="close"
        label={t('capture.removeLink')}
        color="onSurfaceVariant"
        size={18}
        onPress={onRemove}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    marginVertical: 6,
    paddingLeft: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  labels: { flex: 1, paddingLeft: spacing.md, paddingVertical: 10 },
}));
