import type { DemoContext } from './demo-context';

export async function seedTasks(_demo: DemoContext): Promise<void> {}
