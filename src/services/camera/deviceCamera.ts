import { File } from 'expo-file-system';
import { createExpoCamera } from './expoCamera';

export const deviceCamera = createExpoCamera((uri) => new File(uri).delete());
