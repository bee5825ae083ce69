import type { DemoContext } from './demo-context';

export async function seedAdmin(_demo: DemoContext): Promise<void> {}
