import { pagesApi, type PageName } from '@td/core/api/pages';
import type { Router } from '../../platform/http/router';
import { renderPage } from './layout';

export function pageRoutes(route: Router): void {
  for (const name of Object.keys(pagesApi) as PageName[]) {
    const html = renderPage(name);
    route(pagesApi[name], () => Promise.resolve(html));
  }
}
