import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useMarkOrdersSeenMutation, type Order } from "@/api/generated/endpoints";
import { useIsForeground } from "@/hooks/deviceStatus";

/** Tells the server that the worker has the requests among `orders` on screen, so that no reminder SMS follows. */
export function useSeenRequests(orders: readonly Order[]): void {
  const [markOrdersSeen] = useMarkOrdersSeenMutation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const requestVersions = orders
    .filter((order) => order.state === "requested")
    .map((order) => `${order.id}@${order.updated_at}`)
    .join();

  useEffect(() => {
    if (isFocused && isForeground && requestVersions !== "") void markOrdersSeen();
  }, [isFocused, isForeground, requestVersions, markOrdersSeen]);
}
