import { defineTemplate } from "../../http/pages/defineTemplate.ts";
import type { PageTexts } from "../../http/pages/locales.ts";

interface WorkerPageData {
  texts: PageTexts["sharing"];
  name: string;
  photoUrl: string | null;
  coverUrl: string | null;
  trades: string;
  rating: string;
  description: string;
  /** Null unless `description` is translated or transliterated. */
  originalDescription: string | null;
  conversionNote: string;
  reviews: { stars: number; author: string; comment: string; photoUrl: string | null }[];
  appUrl: string;
  storeLinks: string;
}

export const WORKER_PAGE_STYLES = `
.cover { display: block; width: 100%; height: 170px; border-radius: 20px; background: var(--brand);
  object-fit: cover; }
div.cover { height: 96px; }
.avatar { position: relative; display: block; width: 96px; height: 96px; margin: -48px auto 10px;
  border: 4px solid var(--background); border-radius: 50%; background: var(--accent-soft);
  color: var(--accent); font-size: 36px; font-weight: 700; line-height: 88px; text-align: center; }
.identity { text-align: center; }
.identity h1, .identity p { margin-bottom: 4px; }
.hint { margin-top: 10px; font-size: 14px; text-align: center; }
.description { margin-top: 24px; padding-top: 20px; border-top: 1px solid var(--border); }
.text { white-space: pre-line; }
summary { padding: 12px 0; color: var(--accent); font-size: 14px; cursor: pointer; }
article { display: flex; gap: 12px; padding: 14px 0; border-top: 1px solid var(--border); }
article div { flex: 1; }
article p { margin: 0 0 4px; }
article img { border-radius: 14px; }
.stars { color: var(--star); white-space: nowrap; }`;

export const renderWorkerContent = defineTemplate<WorkerPageData>(`
  <% if (it.coverUrl) { %>
    <img class="cover" src="<%= it.coverUrl %>" alt="">
  <% } else { %>
    <div class="cover"></div>
  <% } %>
  <% if (it.photoUrl) { %>
    <img class="avatar" src="<%= it.photoUrl %>" alt="">
  <% } else { %>
    <div class="avatar" aria-hidden="true"><%= [...it.name][0] %></div>
  <% } %>
  <div class="identity">
    <h1><%= it.name %></h1>
    <p class="muted"><%= it.trades %></p>
    <p><strong><%= it.rating %></strong></p>
  </div>
  <a class="button" href="<%= it.appUrl %>"><%= it.texts.openApp %></a>
  <p class="hint muted"><%= it.texts.openAppHint %></p>
  <%~ it.storeLinks %>
  <p class="description text"><%= it.description %></p>
  <% if (it.originalDescription) { %>
    <details>
      <summary><%= it.conversionNote %> · <%= it.texts.original %></summary>
      <p class="text"><%= it.originalDescription %></p>
    </details>
  <% } %>
  <% if (it.reviews.length > 0) { %>
    <h2><%= it.texts.latestReviews %></h2>
    <p class="muted"><%= it.texts.reviewNote %></p>
  <% } %>
  <% for (const review of it.reviews) { %>
    <article>
      <div>
        <p>
          <span class="stars" role="img" aria-label="<%= review.stars %>/5"><%=
            "★".repeat(review.stars).padEnd(5, "☆") %></span>
          <strong><%= review.author %></strong>
        </p>
        <p class="text"><%= review.comment %></p>
      </div>
      <% if (review.photoUrl) { %>
        <img src="<%= review.photoUrl %>" width="88" height="88" alt="" loading="lazy">
      <% } %>
    </article>
  <% } %>`);
