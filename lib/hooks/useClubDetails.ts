import { clubSettingsEndpoints } from '@/types/endpoints/courts';

import { useWrite } from './useEndpoint';

export const useEditClubDetails = () => useWrite(clubSettingsEndpoints.update);
