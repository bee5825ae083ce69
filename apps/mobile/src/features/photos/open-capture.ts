import type { CaptureTarget } from '../../sync/uploads';

export const OPEN_CAPTURE_DRAFT_KEY = 'open-capture';

/** Stored while the camera is open, because Android may destroy the app behind it. */
export interface OpenCapture {
  /** The key that the photo will get. */
  key: string;
  target: CaptureTarget;
  /** The screen that holds the field. */
  pathname: string;
  /** The query string's parameters. */
  params: Record<string, string | string[]>;
}
