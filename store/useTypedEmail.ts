import { create } from 'zustand';

import { onSignOut } from './personal';

/** Carries the address between the sign-in screens, so that it is typed once and is never in a URL. */
export const useTypedEmail = create(() => ({ email: '' }));

onSignOut(() => useTypedEmail.setState({ email: '' }));
