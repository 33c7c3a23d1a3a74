import { useState } from 'react';
import { createView } from '../../core/views/templates';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectView } from '../../store/settingsSlice';
import { MissingViewScreen } from '../../components/view/MissingViewScreen';
import { ViewEditor } from './ViewEditor';

export function ViewEditorScreen({ route }: RootScreenProps<'ViewEditor'>) {
  const viewId = route.params?.viewId;
  return <ViewLoader key={viewId} viewId={viewId} />;
}

/** Reads the view once, so that a change that arrives by sync discards no edit. */
function ViewLoader({ viewId }: { viewId: string | undefined }) {
  const storedView = useAppSelector(state =>
    viewId === undefined ? undefined : selectView(state, viewId),
  );
  const [initialView] = useState(() =>
    viewId === undefined ? createView() : storedView,
  );
  if (!initialView) return <MissingViewScreen />;
  return <ViewEditor initialView={initialView} isNew={viewId === undefined} />;
}
