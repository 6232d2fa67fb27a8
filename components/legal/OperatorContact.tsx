import { QueryView } from '@/components/ui/QueryView';
import { Skeleton } from '@/components/ui/Skeleton';
import { useOperator } from '@/lib/hooks/useDeparture';
import { useText } from '@/lib/i18n';

import { LegalSection } from './LegalSection';

export function OperatorContact() {
  const { t } = useText();
  return (
    <QueryView query={useOperator()} skeleton={<Skeleton shape="card" count={1} />}>
      {({ contact }) => (
        <LegalSection
          title={t('legal.contact')}
          text={contact ? t('legal.operator', { contact }) : t('legal.noOperator')}
        />
      )}
    </QueryView>
  );
}
