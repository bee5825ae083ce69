import type { DemoContext } from './demo-context';

export async function seedTimesheets(_demo: DemoContext): Promise<void> {}
