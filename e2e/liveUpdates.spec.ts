import type { WebSocketRoute } from "@playwright/test";
import { createReview, createUser, createWorker } from "./support/api";
import { expect, getText, openTab, test } from "./support/app";
import { createDecision, getModerator } from "./support/moderation";

test("My work shows a suspension and its undo", async ({ page }) => {
  const [worker, moderator] = [await createWorker(), await getModerator()];
  await openTab(page, worker, "My work");
  await getText(page, "No incoming orders").waitFor();

  const decision = await createDecision("suspend_profile", "worker", worker.id);
  await expect(getText(page, "Your profile is suspended")).toBeVisible();
  await moderator.callApi("POST", `/moderation/decisions/${decision.id}/undo`);
  await expect(getText(page, "Your profile is suspended")).toBeHidden();
});

test("My work shows a review that was posted during a socket drop", async ({ page }) => {
  const worker = await createWorker();
  const sockets: WebSocketRoute[] = [];
  let isReachable = true;
  await page.routeWebSocket(/socket\.io/, (socket) => {
    if (!isReachable) return socket.close();
    socket.connectToServer();
    sockets.push(socket);
  });
  await openTab(page, worker, "My work");
  await page.getByRole("radio", { name: "Reviews" }).click();
  await getText(page, "No reviews yet").first().waitFor();

  isReachable = false;
  await Promise.all(sockets.map((socket) => socket.close()));
  await createReview(await createUser(), worker, "Posted meanwhile");
  isReachable = true;
  await expect(getText(page, "Posted meanwhile")).toBeVisible();
});
