import { useCallback, type ReactElement, type ReactNode } from "react";
import type { Order, OrderGroup, ParticipantRole } from "@/api/generated/endpoints";
import { useListOrdersPagesInfiniteQuery } from "@/api/generated/pagedEndpoints";
import { PagedList } from "@/components/ui/PagedList";
import { CardListSkeleton, SkeletonBlock } from "@/components/ui/Skeleton";
import { useSeenRequests } from "@/features/work/useSeenRequests";
import { getItemId, usePagedList } from "@/hooks/usePagedList";
import { OrderCard } from "./OrderCard";

interface OrderListProps {
  role: ParticipantRole;
  group: OrderGroup;
  header?: ReactNode;
  emptyState: ReactElement;
}

export function OrderList({ role, group, header, emptyState }: OrderListProps): ReactElement {
  const list = usePagedList(
    useListOrdersPagesInfiniteQuery({ participantRole: role, group }),
    getItemId,
  );
  const renderOrder = useCallback(
    (order: Order) => <OrderCard order={order} role={role} />,
    [role],
  );
  useSeenRequests(role === "worker" ? list.items : []);

  return (
    <PagedList
      list={list}
      renderItem={renderOrder}
      header={header}
      isSection={role === "worker"}
      emptyState={emptyState}
      skeleton={<OrderListSkeleton />}
    />
  );
}

export function OrderListSkeleton({ count = 3 }: { count?: number }): ReactElement {
  return (
    <CardListSkeleton count={count}>
      <SkeletonBlock height={44} borderRadius={22} />
    </CardListSkeleton>
  );
}
