import type { DemoContext } from './demo-context';

export async function seedPrivacy(_demo: DemoContext): Promise<void> {}
