import { personalData } from '../../platform/personalData';

export const calendarData = personalData({
  sections: () => ({}),
  fates: {},
});
