import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ClubLogo } from '@/components/ui/ClubLogo';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/lib/theme';

interface Props {
  club: { clubName: string; logoUrl: string | null };
  /** The words that lead up to the club's name. */
  lead: string;
  children: ReactNode;
}

/** The first thing that a newcomer sees of a club, over the ways in. */
export function ClubInvitation({ club: { clubName, logoUrl }, lead, children }: Props) {
  return (
    <Column style={styles.page}>
      <Column gap="sm" style={styles.head}>
        <ClubLogo club={{ name: clubName, logoUrl }} size={96} />
        <Text variant="overline" tone="partner" center style={styles.lead}>
          {lead}
        </Text>
        <Text variant="display" typed center role="heading" maxFontSizeMultiplier={1.4}>
          {clubName}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', alignSelf: 'center', width: '100%', maxWidth: 400 },
  head: { alignItems: 'center', marginBottom: space.sm },
  lead: { marginTop: space.sm },
});
