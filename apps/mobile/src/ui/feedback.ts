import { ApiError } from '@car-wash/domain';
import { createContext, useContext, useMemo, useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { useDevice } from '../device/context';
import { describeError, useLocale } from '../i18n';
import type { IconComponent } from './icon';

export interface ToastAction {
  label: string;
  onPress: () => void;
}

export interface Toast {
  message: string;
  tone: 'success' | 'danger';
  action?: ToastAction;
}

export interface Confirmation {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  icon?: IconComponent;
  isDestructive?: boolean;
}

export interface FeedbackState {
  toast: Toast | null;
  confirmation: (Confirmation & { resolve: (isConfirmed: boolean) => void }) | null;
  /** The mounted `FeedbackHost`s. Only the last one renders, so feedback appears above an open sheet. */
  hostIds: string[];
}

export function createFeedbackStore(): StoreApi<FeedbackState> {
  return createStore<FeedbackState>(() => ({ toast: null, confirmation: null, hostIds: [] }));
}

/** Closes the open confirmation, if there is one, and resolves its promise. */
export function answerConfirmation(store: StoreApi<FeedbackState>, isConfirmed: boolean): void {
  const { confirmation } = store.getState();
  store.setState({ confirmation: null });
  confirmation?.resolve(isConfirmed);
}

/** Removes the feedback that can still run an action: the confirmation, and a toast with a button. */
export function cancelFeedbackActions(store: StoreApi<FeedbackState>): void {
  answerConfirmation(store, false);
  if (store.getState().toast?.action) store.setState({ toast: null });
}

export const FeedbackContext = createContext<StoreApi<FeedbackState> | null>(null);

export function useFeedbackStore(): StoreApi<FeedbackState> {
  const store = useContext(FeedbackContext);
  if (!store) throw new Error('useFeedbackStore was called outside FeedbackContext');
  return store;
}

export interface Feedback {
  /** Plays a haptic and shows a short confirmation. */
  showSuccess(message: string, action?: ToastAction): void;
  /** Shows a message, or the translated text of a thrown error. */
  showError(error: unknown): void;
  confirm(confirmation: Confirmation): Promise<boolean>;
}

export function useFeedback(): Feedback {
  const store = useFeedbackStore();
  const { system } = useDevice();
  const { language } = useLocale();

  return useMemo(() => {
    function showToast(toast: Toast): void {
      system.playHaptic(toast.tone === 'success' ? 'success' : 'error');
      AccessibilityInfo.announceForAccessibility(toast.message);
      store.setState({ toast });
    }
    return {
      showSuccess: (message, action) => showToast({ message, tone: 'success', action }),
      showError(error) {
        if (error instanceof Error && !(error instanceof ApiError)) system.reportError(error);
        showToast({ message: typeof error === 'string' ? error : describeError(error, language), tone: 'danger' });
      },
      confirm(confirmation) {
        store.getState().confirmation?.resolve(false);
        return new Promise((resolve) => store.setState({ confirmation: { ...confirmation, resolve } }));
      },
    };
  }, [store, system, language]);
}

export type PressHandler = () => unknown;

/** Runs a press handler. While its promise is pending, further presses are ignored; a failure shows as a toast. */
export function useAsyncPress(onPress: PressHandler | undefined): { isBusy: boolean; handlePress: () => void } {
  const { showError } = useFeedback();
  const [isBusy, setIsBusy] = useState(false);
  const isRunningRef = useRef(false);

  async function runHandler(): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    try {
      const result = onPress?.();
      if (result instanceof Promise) {
        setIsBusy(true);
        await result;
      }
    } catch (error) {
      showError(error);
    } finally {
      isRunningRef.current = false;
      setIsBusy(false);
    }
  }

  return { isBusy, handlePress: () => void runHandler() };
}
