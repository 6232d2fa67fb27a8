import { SignInForm } from '@/components/account/SignInForm';
import { FarewellScreen } from '@/components/departure/FarewellScreen';
import { useFarewell } from '@/store/useFarewell';

export default function SignInScreen() {
  const { farewell } = useFarewell();
  return farewell ? <FarewellScreen farewell={farewell} /> : <SignInForm />;
}
