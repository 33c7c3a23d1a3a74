import type { CaptureSettings } from '../../core/capture/types';

export interface DestinationFieldsProps {
  settings: CaptureSettings;
  /** Why `settings` name no valid note, in the user's words. */
  error: string | null;
  onChange: (change: Partial<CaptureSettings>) => void;
}
