import { toastProblem } from '@/components/ui/Toast';
import { problemOf } from '@/lib/client/ApiError';
import { haptics } from '@/lib/device/haptics';

/**
 * Reports how a one-tap write ended. It follows the promise, not the component,
 * because a live event often takes the tapped row away before the reply arrives.
 */
export function quickAction<Reply>(write: Promise<Reply>, onDone?: (reply: Reply) => void) {
  write.then(
    (reply) => {
      haptics.success();
      onDone?.(reply);
    },
    (error: unknown) => toastProblem(problemOf(error)),
  );
}
