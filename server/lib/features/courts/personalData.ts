import { personalData } from '../../platform/personalData';

export const courtsData = personalData({
  sections: () => ({}),
  fates: {},
});
