import { clubSettingsEndpoints } from '@/types/courts';

import { useWrite } from './useEndpoint';

export const useEditClubDetails = () => useWrite(clubSettingsEndpoints.update);
