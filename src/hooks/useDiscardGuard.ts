import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** True while a navigation waits for the user's answer. */
  isConfirming: boolean;
  confirmDiscard: () => void;
  cancelDiscard: () => void;
  /** Leaves without a question, because the input has been saved or passed on. */
  leaveScreen: (navigate: () => void) => void;
}

/** Holds back any navigation that would close the screen while it has unsaved input. */
export function useDiscardGuard(hasUnsavedInput: boolean): DiscardGuard {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const isLeavingRef = useRef(false);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    if (isLeavingRef.current) navigation.dispatch(data.action);
    else setPendingAction(data.action);
  });

  return {
    isConfirming: pendingAction !== null,
    confirmDiscard: () => {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelDiscard: () => setPendingAction(null),
    leaveScreen: (navigate) => {
      // The user may have left already, while a write or a request was pending.
      if (!navigation.isFocused()) return;
      isLeavingRef.current = true;
      setPendingAction(null);
      navigate();
    },
  };
}
