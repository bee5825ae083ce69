import type { ReactElement } from 'react';
import { Button, Screen, type ScreenProps } from '../../../ui';
import type { FormFrame } from '../form-frame';

/** The frame of a setup step that has no form of its own. */
export function StepScreen({
  introduction,
  submitLabel,
  onSaved,
  children,
  ...frame
}: FormFrame & Pick<ScreenProps, 'children'>): ReactElement {
  return (
    <Screen {...frame} needsConnection footer={<Button label={submitLabel} onPress={onSaved} />}>
      {introduction}
      {children}
    </Screen>
  );
}
