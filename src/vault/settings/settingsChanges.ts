import type { View } from '../../core/views/types';
import type { VaultSettings } from './settingsSchema';

/** Replaces the view with the same id, keeping its unknown keys, or appends. */
export function upsertView(views: View[], view: View): View[] {
  return views.some(({ id }) => id === view.id)
    ? views.map(stored =>
        stored.id === view.id ? { ...stored, ...view } : stored,
      )
    : [...views, view];
}

/** Moves a view before `nextViewId`, or to the end if there is no such view. */
export function moveViewBefore(
  views: View[],
  viewId: string,
  nextViewId: string | null,
): View[] {
  const movedViews = views.filter(({ id }) => id === viewId);
  const otherViews = views.filter(({ id }) => id !== viewId);
  const nextIndex = otherViews.findIndex(({ id }) => id === nextViewId);
  otherViews.splice(
    nextIndex < 0 ? otherViews.length : nextIndex,
    0,
    ...movedViews,
  );
  return otherViews;
}

/**
 * Takes another device's settings and keeps the views that only this one has.
 * Each device gives its starter views their own ids, so a view also matches by
 * name; it keeps the local id, which widgets refer to.
 */
export function mergeSettings(
  local: VaultSettings,
  pasted: VaultSettings,
): VaultSettings {
  const pastedIds = new Set(pasted.views.map(({ id }) => id));
  const localOnlyViews = local.views.filter(({ id }) => !pastedIds.has(id));
  const localIds = new Set(local.views.map(({ id }) => id));
  const pastedViews = pasted.views.map(view => {
    if (localIds.has(view.id)) return view;
    const index = localOnlyViews.findIndex(({ name }) => name === view.name);
    const [match] = index < 0 ? [] : localOnlyViews.splice(index, 1);
    return match ? { ...view, id: match.id } : view;
  });
  return {
    ...local,
    ...pasted,
    version: Math.max(local.version, pasted.version),
    capture: { ...local.capture, ...pasted.capture },
    views: [...pastedViews, ...localOnlyViews],
  };
}
