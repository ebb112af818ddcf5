import type { Settings } from "../../context.ts";
import { defineTemplate } from "../../http/pages/defineTemplate.ts";
import type { PageTexts } from "../../http/pages/locales.ts";

export const STORE_LINK_STYLES = `
.stores { display: flex; gap: 8px; }
.stores .button { margin: 0; padding: 8px; white-space: nowrap; }
.stores-title { margin: 20px 0 8px; font-weight: 600; text-align: center; }`;

const renderLinks = defineTemplate<{ title: string; stores: { name: string; url: string }[] }>(`
  <p class="stores-title"><%= it.title %></p>
  <div class="stores">
    <% for (const store of it.stores) { %>
      <a class="button secondary" href="<%= store.url %>"><%= store.name %></a>
    <% } %>
  </div>`);

/** Empty until the app is in a store. */
export function renderStoreLinks({ mobileApp }: Settings, texts: PageTexts["sharing"]): string {
  const stores = [
    { name: "Google Play", url: mobileApp.playStoreUrl },
    { name: "App Store", url: mobileApp.appStoreUrl },
  ].flatMap(({ name, url }) => (url ? [{ name, url }] : []));
  return stores.length > 0 ? renderLinks({ title: texts.getApp, stores }) : "";
}
