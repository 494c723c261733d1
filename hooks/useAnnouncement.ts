import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Lets the screen reader first speak the key or button that caused the change. */
const CHANGE_DELAY_MS = 600;

export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}

/** Speaks `message` once it has stopped changing. It replaces `aria-live`, which iOS ignores. */
export function useChangeAnnouncement(message: string | null): void {
  const previousMessageRef = useRef(message);

  useEffect(() => {
    if (message === previousMessageRef.current) return;
    previousMessageRef.current = message;
    if (message === null) return;
    const timer = setTimeout(() => announceMessage(message), CHANGE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
