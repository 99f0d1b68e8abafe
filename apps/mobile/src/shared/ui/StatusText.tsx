import type { ReactElement } from 'react';

import { ThemedText } from './ThemedText';
import { useAnnouncement } from './useAnnouncement';

interface StatusTextProps {
  message: string;
  isError?: boolean;
}

/** The result of something the user just did, beside the control that did it. */
export function StatusText({ message, isError = false }: StatusTextProps): ReactElement {
  useAnnouncement(message);
  return (
    <ThemedText
      role={isError ? 'alert' : 'status'}
      variant="detail"
      color={isError ? 'danger' : 'muted'}
    >
      {message}
    </ThemedText>
  );
}
