import type { DemoContext } from './demo-context';

export async function seedClaims(_demo: DemoContext): Promise<void> {}
