import { loadAsync } from 'expo-font';

import { fontFiles } from './fontFiles';

void loadAsync(fontFiles);
