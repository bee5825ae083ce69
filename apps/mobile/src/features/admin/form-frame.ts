import type { ReactNode } from 'react';
import type { ScreenProps } from '../../ui';

/** What differs when the same form is a page of Admin or a step of the first-run setup. */
export interface FormFrame extends Pick<ScreenProps, 'title' | 'subtitle' | 'toolbar' | 'actions'> {
  introduction?: ReactNode;
  submitLabel: string;
  onSaved: () => unknown;
}
