import type { SystemTheme } from './systemTheme';

export function applySystemTheme({ scheme, ground }: SystemTheme) {
  Object.assign(document.body.style, { colorScheme: scheme, background: ground });
  document.querySelector('meta[name=theme-color]')?.setAttribute('content', ground);
}
