import type { DemoContext } from './demo-context';

export async function seedIncidents(_demo: DemoContext): Promise<void> {}
