import { printAsync } from 'expo-print';

/** iOS rejects when the member closes the dialog without printing. */
const WAS_DISMISSED = 'ERR_PRINT_INCOMPLETE';

/** Opens the system's print dialog, which can also save a PDF. */
export async function printPage(html: string) {
  await printAsync({ html }).catch((error: unknown) => {
    if (!(error instanceof Error && 'code' in error && error.code === WAS_DISMISSED)) throw error;
  });
}
