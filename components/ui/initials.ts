export const initialsOf = (name: string) =>
  name
    .split(' ')
    .slice(0, 2)
    .map(([first]) => first)
    .join('')
    .toUpperCase();
