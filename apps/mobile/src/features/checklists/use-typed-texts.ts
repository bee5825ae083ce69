import { useEffect, useEffectEvent, useState } from 'react';
import { useDevice } from '../../device/context';

/** Unsaved text by item id. It is not React state, so that typing renders only the field's own row. */
export type TypedTexts = Map<string, string>;

/** A field saves its text on blur. `saveTexts` covers the exits without a blur: leaving the screen or the app. */
export function useTypedTexts(
  saveTexts: (typedTexts: TypedTexts) => unknown,
  initialTexts?: Record<string, string>,
): TypedTexts {
  const { appState } = useDevice();
  const [typedTexts] = useState<TypedTexts>(() => new Map(Object.entries(initialTexts ?? {})));
  const saveTypedTexts = useEffectEvent(() => void saveTexts(typedTexts));

  useEffect(() => {
    const unsubscribe = appState.subscribe(() => saveTypedTexts());
    return () => {
      unsubscribe();
      saveTypedTexts();
    };
  }, [appState]);

  return typedTexts;
}
