import type { Problem } from '@/types/errors';

import { Notice } from './Notice';
import { useSpokenProblem } from './useSpokenProblem';

export function FormError({ problem }: { problem: Problem | null | undefined }) {
  const message = useSpokenProblem(problem);
  return message ? <Notice tone="danger" message={message} /> : null;
}
