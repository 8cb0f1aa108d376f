import { useEffect } from "react";

import { announceText } from "@/lib/feedback/announceText";

/** Has screen readers speak message whenever it appears or changes. iOS has no live regions. */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) announceText(message);
  }, [message]);
}
