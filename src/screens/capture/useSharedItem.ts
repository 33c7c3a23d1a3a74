import { useEffect } from 'react';
import {
  createSharedDraft,
  createTextDraft,
} from '../../core/capture/sharedItem';
import type { CaptureDraft } from '../../core/capture/types';
import type { CaptureParams } from '../../navigation/types';
import { updateDrafts } from '../../store/captureDraftThunks';
import { draftOpened } from '../../store/captureSlice';
import { useAppDispatch } from '../../store/hooks';
import { useCaptureRoute } from './useCaptureRoute';

function createDraft({
  text,
  url,
  title,
  messageId,
}: CaptureParams): CaptureDraft {
  if (!url && !messageId) {
    return createSharedDraft({ kind: 'text', text: text || title || '' });
  }
  const itemDraft = createSharedDraft(
    url
      ? { kind: 'page', url, title: title ?? null }
      : { kind: 'mail', messageId: messageId ?? '', subject: title ?? '' },
  );
  const words = [itemDraft.text, text === url ? '' : text].join(' ');
  return { ...createTextDraft(words), link: itemDraft.link };
}

/** Opens the item of a `checkline://capture` link as a draft. It never saves. */
export function useSharedItem(): void {
  const dispatch = useAppDispatch();
  const { params, navigation } = useCaptureRoute();

  useEffect(() => {
    const { notice, ...itemParams } = params ?? {};
    if (Object.keys(itemParams).length === 0) return;
    dispatch(updateDrafts(draftOpened(createDraft(itemParams))));
    // Otherwise the same link would change nothing the second time.
    navigation.replaceParams({ notice });
  }, [dispatch, navigation, params]);
}
