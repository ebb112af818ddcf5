import { LOGO_SVG, STAR_PATTERN } from "./brandMarkup.ts";
import { defineTemplate } from "./defineTemplate.ts";
import type { PageLocale } from "./locales.ts";

export interface Page {
  locale: PageLocale;
  title: string;
  /** The markup of `<main>`, from `defineTemplate`. */
  content: string;
  /** CSS that only this page needs. */
  styles?: string;
  /** Lets search engines list the page. */
  isIndexed?: boolean;
  /** What a messenger shows under a link to the page. */
  preview?: { description: string; url: string; imageUrl: string | null };
}

// The colours are those of the app's src/theme/colors.ts.
const BASE_STYLES = `
:root { color-scheme: light dark; --accent: #08708F; --accent-soft: #E3F3F7; --background: #F5F7FA;
  --card: #FFFFFF; --border: #E3E8EF; --control-border: #7F8AA0; --text: #131B2B; --secondary: #566176;
  --star: #F5A300; --danger: #BE2430; --brand: linear-gradient(135deg, #087F8C, #0B5CAD); }
@media (prefers-color-scheme: dark) {
  :root { --accent: #5CCBE3; --accent-soft: #12333F; --background: #0C111B; --card: #171E2C;
    --border: #273143; --control-border: #6B7891; --text: #F1F4F9; --secondary: #A2ADC0;
    --star: #FFBE3D; --danger: #FF9197; }
}
* { box-sizing: border-box; }
body { margin: 0; background: var(--background); color: var(--text); overflow-wrap: anywhere;
  font: 16px/1.45 Inter, system-ui, -apple-system, Roboto, sans-serif; }
body > header { display: flex; align-items: center; justify-content: center; gap: 10px; padding: 14px 20px;
  border-radius: 0 0 24px 24px; background: ${STAR_PATTERN}, var(--brand); color: #FFFFFF;
  font-size: 19px; font-weight: 700; }
main { max-width: 560px; margin: 0 auto; padding: 24px 20px 40px; }
h1 { margin: 0 0 12px; font-size: clamp(22px, 7vw, 28px); line-height: 1.2; letter-spacing: -0.02em; }
h2 { margin: 28px 0 8px; font-size: 19px; line-height: 1.3; }
p { margin: 0 0 12px; }
a { color: var(--accent); }
label { display: block; margin: 16px 0 6px; font-weight: 600; }
input { width: 100%; min-height: 52px; padding: 0 14px; border: 1px solid var(--control-border);
  border-radius: 14px; background: var(--card); color: inherit; font: inherit; }
::placeholder { color: var(--secondary); opacity: 1; }
.button { display: flex; align-items: center; justify-content: center; width: 100%; min-height: 56px;
  margin-top: 12px; padding: 8px 20px; border: 0; border-radius: 28px; background: var(--brand);
  color: #FFFFFF; font: inherit; font-weight: 600; text-align: center; text-decoration: none;
  cursor: pointer; }
.button.secondary { background: var(--accent-soft); color: var(--accent); }
.button.danger { background: #BE2430; }
.outcome { padding: 32px 0 24px; text-align: center; }
.outcome svg { box-sizing: content-box; width: 36px; height: 36px; margin-bottom: 12px; padding: 20px;
  border: 16px solid var(--accent-soft); border-radius: 50%; background: var(--brand); fill: none;
  stroke: #FFFFFF; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }
.outcome h2 { margin-top: 0; }
.muted { color: var(--secondary); }
.error { color: var(--danger); }`;

const renderLayout = defineTemplate<Page & { baseStyles: string }>(`<!doctype html>
<html lang="<%= it.locale %>">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title><%= it.title %></title>
  <link rel="icon" href="data:,">
  <% if (!it.isIndexed) { %><meta name="robots" content="noindex, nofollow"><% } %>
  <% if (it.preview) { %>
    <meta property="og:type" content="website">
    <meta property="og:site_name" content="Yaqin Usta">
    <meta property="og:title" content="<%= it.title %>">
    <meta property="og:description" content="<%= it.preview.description %>">
    <meta property="og:url" content="<%= it.preview.url %>">
    <% if (it.preview.imageUrl) { %>
      <meta property="og:image" content="<%= it.preview.imageUrl %>">
    <% } %>
  <% } %>
  <style><%~ it.baseStyles %><%~ it.styles ?? "" %></style>
</head>
<body>
  <header>${LOGO_SVG}Yaqin Usta</header>
  <main><%~ it.content %></main>
</body>
</html>`);

/** A whole document. It loads no script, font or style sheet. */
export function renderPage(page: Page): string {
  return renderLayout({ ...page, baseStyles: BASE_STYLES });
}
