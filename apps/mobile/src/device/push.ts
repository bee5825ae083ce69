import type { PermissionService } from './permission';

export type PushService = PermissionService;
