import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Lets keyboards and screen readers activate a view whose touches a gesture handles. */
export function getActivationProps(activate: () => void): ViewProps {
  return {
    accessible: true,
    tabIndex: 0,
    accessibilityActions: ACCESSIBILITY_ACTIONS,
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
    onClick: ({ nativeEvent }) => {
      const isFromPointer = Boolean(nativeEvent.pointerType || nativeEvent.detail);
      if (!isFromPointer) {
        activate();
      }
    },
  };
}
