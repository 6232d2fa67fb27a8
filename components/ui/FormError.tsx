import { useText } from '@/lib/i18n';
import type { Problem } from '@/types/errors';

import { Notice } from './Notice';

export function FormError({ problem }: { problem: Problem | null | undefined }) {
  const { explain } = useText();
  return problem ? <Notice tone="danger" message={explain(problem)} /> : null;
}
