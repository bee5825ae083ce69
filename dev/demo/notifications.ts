import type { DemoContext } from './demo-context';

export async function seedNotifications(_demo: DemoContext): Promise<void> {}
