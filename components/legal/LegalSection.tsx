import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

export function LegalSection({ title, text }: { title: string; text: string }) {
  return (
    <Card title={title}>
      <Text tone="secondary" selectable>
        {text}
      </Text>
    </Card>
  );
}
