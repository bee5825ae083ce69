import type { DemoContext } from './demo-context';

export async function seedAnnouncements(_demo: DemoContext): Promise<void> {}
