import { personalData } from '../../platform/personalData';

export const rotationsData = personalData({
  sections: () => ({}),
  fates: {},
});
