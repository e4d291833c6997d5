import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

const DEBOUNCE_MS = 700;

/** Makes the screen reader, if one is on, speak `message`. */
export function announceMessage(message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Announces `message` on mount and whenever it changes. */
export function useAnnouncement(message: string): void {
  useEffect(() => announceMessage(message), [message]);
}

/** Announces `message` once it has changed and stayed the same for the debounce interval. */
export function useChangeAnnouncement(message: string): void {
  const lastMessageRef = useRef(message);

  useEffect(() => {
    if (message === lastMessageRef.current) return;
    lastMessageRef.current = message;
    const timer = setTimeout(() => announceMessage(message), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [message]);
}
