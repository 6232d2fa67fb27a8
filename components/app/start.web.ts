// First, for Fast Refresh.
import '@expo/metro-runtime';
// Before any schema is built.
import '@/lib/device/noEval';

import { registerRootComponent } from 'expo';

import { WebRoot } from '@/components/navigation/WebRoot';

// The fonts download while the rest of this script runs, so text is laid out only once.
document.fonts.forEach((font) => void font.load().catch(() => {}));

registerRootComponent(WebRoot);
