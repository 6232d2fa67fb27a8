import { router, useLocalSearchParams } from 'expo-router';

import { useTypedEmail } from '@/store/useTypedEmail';

/** Opens another sign-in screen, keeping the typed address and the page to return to. */
export function useOtherWayIn(email: string) {
  const { next } = useLocalSearchParams<{ next?: string }>();
  return (pathname: '/sign-in' | '/sign-up' | '/code', params: { reset?: string } = {}) => {
    useTypedEmail.setState({ email });
    const href = { pathname, params: next ? { ...params, next } : params };
    if (pathname === '/sign-in') router.dismissTo(href);
    else router.push(href);
  };
}
