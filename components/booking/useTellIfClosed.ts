import { useEffect, useRef } from 'react';

import { toast, toastProblem } from '@/components/ui/Toast';
import { problemOf } from '@/lib/client/ApiError';

/** For a write from a sheet or dialog: if that is closed before the answer comes, a toast gives it. */
export function useTellIfClosed() {
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  return async <Reply>(write: Promise<Reply>, success?: string) => {
    try {
      const reply = await write;
      if (success && !isOpen.current) toast(success);
      return reply;
    } catch (error) {
      if (!isOpen.current) toastProblem(problemOf(error));
      throw error;
    }
  };
}
