import { AppProviders } from '@/components/app/AppProviders';
import { RootStack } from '@/components/navigation/RootStack';

export { CrashScreen as ErrorBoundary } from '@/components/app/CrashScreen';

export default function RootLayout() {
  return (
    <AppProviders>
      <RootStack />
    </AppProviders>
  );
}
