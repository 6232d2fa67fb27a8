export const device = {
  offline: {
    today: 'Offline – last updated %{time}',
    earlier: 'Offline – last updated %{time}, %{date}',
    nothingSaved: 'Offline – nothing saved yet',
  },
  openSettings: 'Open Settings',
  theme: {
    title: 'Theme',
    hint: 'Light is easier to read in the sun.',
    dark: 'Dark',
    light: 'Light',
    system: 'System',
  },
  photo: {
    title: 'Profile photo',
    change: 'Change your profile photo',
    choose: 'Choose a photo',
    take: 'Take a photo',
    remove: 'Remove the photo',
    saved: 'Photo saved',
    removed: 'Photo removed',
  },
  logo: {
    title: 'Club logo',
    hint: 'Shown on Home, the join page and the poster.',
    change: 'Change the club’s logo',
    remove: 'Remove the logo',
    saved: 'Logo saved',
    removed: 'Logo removed',
  },
  denied: {
    library:
      'The app may not open your photos, so nothing was changed. Allow photo access in Settings to choose one.',
    camera:
      'The app may not use the camera, so nothing was changed. Allow camera access in Settings to take a photo.',
  },
  push: {
    denied: 'Notifications are off on this phone, so reminders and invitations only reach your inbox.',
    channel: 'Club activity',
  },
  crash: {
    title: 'Ball in the net',
    message: 'Something went wrong on this screen. Your bookings and matches are safe.',
  },
};
