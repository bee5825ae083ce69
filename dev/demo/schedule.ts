import type { DemoContext } from './demo-context';

export async function seedSchedule(_demo: DemoContext): Promise<void> {}
