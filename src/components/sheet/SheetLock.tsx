import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';

type OwnerState = [string | null, Dispatch<SetStateAction<string | null>>];

const SheetLockContext = createContext<OwnerState | null>(null);

/**
 * iOS ignores a modal that is presented while a sibling is still visible. The
 * sheets below one provider therefore share a lock and appear one at a time.
 */
export function SheetLockProvider({ children }: { children: ReactNode }) {
  const ownerState = useState<string | null>(null);
  return <SheetLockContext value={ownerState}>{children}</SheetLockContext>;
}

export function useSheetLock() {
  const ownerState = use(SheetLockContext);
  if (ownerState === null) {
    throw new Error('useSheetLock requires a SheetLockProvider');
  }
  const [ownerId, setOwnerId] = ownerState;
  const sheetId = useId();

  useEffect(
    () => () => setOwnerId(id => (id === sheetId ? null : id)),
    [sheetId, setOwnerId],
  );

  return {
    isAvailable: ownerId === null || ownerId === sheetId,
    acquire: () => setOwnerId(sheetId),
    release: () => setOwnerId(null),
  };
}
