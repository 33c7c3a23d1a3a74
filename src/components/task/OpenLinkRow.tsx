import { useTranslation } from 'react-i18next';
import { shortenUrl } from '../../core/capture/sharedItem';
import { noticeShown } from '../../store/feedbackSlice';
import { useAppDispatch } from '../../store/hooks';
import { ListRow } from '../ListRow';
import { useServices } from '../ServicesContext';

interface OpenLinkRowProps {
  url: string;
  onPress: () => void;
}

/** A note can hold any URL, including one that runs a script or another app's command. */
const SAFE_URL_PATTERN = /^(https?|mailto|message):/i;

export function isSafeUrl(url: string | null): url is string {
  return url !== null && SAFE_URL_PATTERN.test(url);
}

/** Shows the URL's host, because the task's text shows only the link's label. */
export function OpenLinkRow({ url, onPress }: OpenLinkRowProps) {
  const { t } = useTranslation();
  const { linkOpener } = useServices();
  const dispatch = useAppDispatch();

  async function openLink() {
    onPress();
    if (!(await linkOpener.openUrl(url))) {
      dispatch(noticeShown({ message: t('tasks.linkNotOpened') }));
    }
  }

  return (
    <ListRow
      icon="link"
      label={t('tasks.actions.openLink')}
      value={
        /^message:/i.test(url)
          ? t('capture.mailMessage')
          : shortenUrl(url).split(/[/?#]/)[0]
      }
      trailingIcon="external"
      onPress={() => void openLink()}
    />
  );
}
