import { personalData } from '../../platform/personalData';

export const rosterData = personalData({
  sections: () => ({}),
  fates: {},
});
