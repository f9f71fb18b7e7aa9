import type { Router } from '../../platform/http/router';
import type { Parts } from '../../platform/platform';

export function chatRoutes(_route: Router, _parts: Parts<'db'>): void {}
