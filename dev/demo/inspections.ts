import type { DemoContext } from './demo-context';

export async function seedInspections(_demo: DemoContext): Promise<void> {}
