// The package exports each icon at a subpath, but has types only for its root.
declare module '@lucide/icons/icons/*' {
  import type { LucideIconData } from '@lucide/icons';

  const iconData: LucideIconData;
  export default iconData;
}
