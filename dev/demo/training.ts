import type { DemoContext } from './demo-context';

export async function seedTraining(_demo: DemoContext): Promise<void> {}
