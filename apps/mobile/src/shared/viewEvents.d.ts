import type { NativeSyntheticEvent } from 'react-native';

// View supports these events, but React Native's TypeScript declarations omit them.
declare module 'react-native' {
  type ViewKeyEvent = NativeSyntheticEvent<{ key: string; repeat?: boolean }>;

  interface ViewProps {
    onKeyDown?: (event: ViewKeyEvent) => void;
    onKeyUp?: (event: ViewKeyEvent) => void;
    onClick?: (event: NativeSyntheticEvent<{ pointerType?: string; detail?: number }>) => void;
  }
}
