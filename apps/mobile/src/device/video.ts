import type { ComponentType } from 'react';

export interface VideoService {
  Player: ComponentType<{ url: string }>;
}
