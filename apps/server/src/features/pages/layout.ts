import { pagesApi, type PageName } from '@td/core/api/pages';
import { PAGES, type Section } from './texts';

// The app's look, as in LOOK.md. The pages load no script, font or image.
const STYLE = `
  :root { color-scheme: dark; }
  body {
    max-width: 40rem; margin: 0 auto; padding: 2rem 1rem;
    font: 1rem/1.5 -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif;
    color: #ccc; overflow-wrap: anywhere;
    background: #000 radial-gradient(#fcd3aa0d 1px, transparent 1.5px) 0 0 / 20px 20px;
  }
  h1 { margin: 0; font-size: 1.75rem; line-height: 1.2; color: #fff; }
  h2 { margin: 0 0 0.5rem; font-size: 1.125rem; color: #fcd3aa; }
  section {
    margin-top: 1rem; padding: 1rem; border: 1px solid #ffffff1a; border-radius: 16px;
    background: linear-gradient(135deg, #ffffff14, #ffffff05) #000;
  }
  ul { margin: 0; padding-left: 1.25rem; }
  li + li { margin-top: 0.5rem; }
  li::marker, a { color: #04a7c7; }
  nav { display: flex; flex-wrap: wrap; column-gap: 1.5rem; margin-top: 1.5rem; }
  nav a { padding: 0.75rem 0; font-weight: 600; }
  nav a[aria-current] { color: #fcd3aa; text-decoration: none; }
`;

function renderSection({ heading, points }: Section): string {
  const items = points.map((point) => `<li>${point}</li>`).join('');
  return `<section><h2>${heading}</h2><ul>${items}</ul></section>`;
}

function renderLinks(current: PageName): string {
  return (Object.keys(PAGES) as PageName[])
    .map((name) => {
      const mark = name === current ? ' aria-current="page"' : '';
      return `<a href="${pagesApi[name].path}"${mark}>${PAGES[name].title}</a>`;
    })
    .join('');
}

/** The tab's title, which stays in the browser's history, says nothing about the app. */
export function renderPage(name: PageName): string {
  const { title, lead, sections } = PAGES[name];
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · TD</title>
<style>${STYLE}</style>
</head>
<body>
<main><h1>${title}</h1><p>${lead}</p>${sections.map(renderSection).join('')}</main>
<nav>${renderLinks(name)}<a href="/app/">Open the app</a></nav>
</body>
</html>`;
}
