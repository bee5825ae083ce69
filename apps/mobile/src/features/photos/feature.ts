import type { Feature } from '../session';
import { PhotoEffects } from './photo-effects';

export const photosFeature: Feature = { SessionEffects: PhotoEffects };
