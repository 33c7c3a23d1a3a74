import { useMemo, useState } from 'react';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { compileView } from '../../core/views/compileView';
import { evaluateView } from '../../core/views/evaluateView';
import type { QueryError, View } from '../../core/views/types';
import { useAppSelector } from '../../store/hooks';
import { selectAllTasks, selectTaskContext } from '../../store/taskSelectors';

const PREVIEW_DELAY_MS = 300;

type ViewChange = Partial<Omit<View, 'id' | 'name' | 'query'>>;

export interface FormCardProps {
  view: View;
  errors: QueryError[];
  onChange: (change: ViewChange) => void;
}

/** The typed fields are separate states, so that a keystroke evaluates no task. */
export function useViewDraft(initialView: View) {
  const tasks = useAppSelector(selectAllTasks);
  const context = useAppSelector(selectTaskContext);
  const [name, setName] = useState(initialView.name);
  const [query, setQuery] = useState(initialView.query ?? '');
  const [baseView, setBaseView] = useState(initialView);
  const previewQuery = useDebouncedValue(query, PREVIEW_DELAY_MS);

  const previewResult = useMemo(
    () => evaluateView({ ...baseView, query: previewQuery }, tasks, context),
    [baseView, previewQuery, tasks, context],
  );
  const isValid = useMemo(
    () => compileView({ ...baseView, query }, context).ok,
    [baseView, query, context],
  );
  return {
    view: { ...baseView, name, query },
    previewResult,
    isValid,
    hasChanges:
      name !== initialView.name ||
      query !== (initialView.query ?? '') ||
      JSON.stringify(baseView) !== JSON.stringify(initialView),
    setName,
    setQuery,
    changeView: (change: ViewChange) =>
      setBaseView(view => ({ ...view, ...change })),
  };
}

export type ViewDraft = ReturnType<typeof useViewDraft>;
