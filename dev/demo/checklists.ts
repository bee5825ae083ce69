import type { DemoContext } from './demo-context';

export async function seedChecklists(_demo: DemoContext): Promise<void> {}
