import type { TargetPreview } from "@/api/generated/endpoints";

export interface TargetLink {
  name: "profile" | "shop" | "account" | "author" | "client" | "worker" | "successor";
  id: string;
}

/** A profile or shop that users cannot see has no screen, so only its account opens. */
export function listTargetLinks(preview: TargetPreview): TargetLink[] {
  const links: TargetLink[] = [];
  switch (preview.type) {
    case "worker":
      if (preview.is_visible) links.push({ name: "profile", id: preview.id });
      links.push({ name: "account", id: preview.id });
      break;
    case "user":
      links.push({ name: "account", id: preview.id });
      break;
    case "deleted_account":
      if (preview.successor_id) links.push({ name: "successor", id: preview.successor_id });
      break;
    case "shop":
      if (preview.is_visible) links.push({ name: "shop", id: preview.id });
      break;
    case "review":
      if (preview.is_worker_active) links.push({ name: "profile", id: preview.worker.id });
      links.push({ name: "worker", id: preview.worker.id });
      if (preview.author) links.push({ name: "author", id: preview.author.id });
      break;
    case "order":
      links.push({ name: "client", id: preview.client.id });
      links.push({ name: "worker", id: preview.worker.id });
  }
  return links;
}
